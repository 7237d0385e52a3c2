// English function words: negation, lists, contrast, tense and subject.

import { marker, negation, type Entry } from '../entries';
import { SIBLING } from './parts';

export const GRAMMAR: Entry[] = [
  negation(
    'ahead',
    `
    not, no, never, neither, non, hardly, barely, rarely, seldom, scarcely, zero, far from, anything but, opposite of
    by no means, in no way, nowhere near, least, less, no longer, not much of, not one (for|to)
    (not|hardly|never) what (you|i|anyone) (might)? call, not call, not in (least|slightest)
    not (least|slightest) bit, yet to, lack, (never|not) (once|ever)? (see|catch|know)
    never (learn|figure out) (how)? to, stop, quit, give up, unable to, fail to, too (old|fat|dignified|proud|big) to
    (not|hardly) (exactly)? (describe|know) (as|for), (not|never) (be)? accuse of, last (word|thing) ~ (call|describe)
    least bit, nobody (would|could) (call|describe|accuse), no one (would|could) (call|describe|accuse)
    (not|never) get the hang of, no (idea|clue) how to, not know how to, (not|never) bother (to)?, skip, neglect
    devoid of, (not|no) (an)? (ounce|hint|trace|shred|drop) of, too (lazy|posh|stiff|refined|polite|scare) (to|for)
    short on, almost never`
  ),
  marker(
    'adverb',
    'always, often, usually, constantly, mostly, sometimes, only, (to|over) (the|a|any)'
  ),
  marker(
    'filler',
    `
    a, an, the, his, her, their, its, my, our, your, him, it, them, this, that, those, these, he, she, they, is, was
    are, were, be, been, do, does, did, will, would, can, could, have, to, of, very, really, so, too, quite, pretty
    rather, fairly, super, extremely, incredibly, totally, absolute, completely, utterly, truly, genuinely, seriously
    especially, particularly, exactly, remotely, overly, terribly, somewhat, slightly, bit, little, kinda, kind of
    sort of, such, real, most, more, much, any, all, some, every, even, ever, just, still, also, get, new, own, big
    fancy, expensive, whole, entire, at all, once, simply, not only, no matter, no (apparent|good)? reason, no one
    without fail, non stop, (not|never) (stop|quit), not help but, never fail to, not wait (to|for), if not
    (not|never|hardly|rarely) a day (go by|pass)? (without|that not|when not), not go ~ without
    like (a|an) !(box|good|warm|cardboard|nice|belly|chin|head|sunny|soft|cuddle|fuss|stroke|nap|chat)
    like (crazy|mad|clockwork|he|she|nobody), (look|sound|act|feel|smell|just) like, now and (then|again)
    (when|if|unless) (hungry|scare|startle|nervous|sleepy), anymore, either, anyway, whatsoever, there, near $
    one bit, direct, actual, literally, basically, definitely, certainly, generally, naturally, surprisingly
    ridiculously, insanely, unbelievably, painfully, fiercely, highly, deeply, total, complete, proper
    (in|on|with|at|into|for|about|inside) $, (not|never) (pass up|miss) (a|an) (chance|opportunity) (to|for)
    nothing (but|if not), no end of, not to mention, no wonder, not just, no doubt, no stranger to, not half
    perpetually, permanently, endlessly, eternally, forever, hopelessly, notoriously, famously, wonderfully, awfully
    mega, hella, v, wee, dead >(lazy|shy|cuddly), tad, impossibly, relentlessly, shamelessly, flatly, point blank
    flat out, actively, (in|on|with|at|near|into|inside|for|about|by) (it|them|one|either)
    it (when|if) (i|you|we|people|anyone|someone), now (too|as well|still|even more), (even|still) now
    now (he|she) still, there (is)? (not|no) (a|one|single)? >(box|plant|shelf|toy|sunbeam|cupboard|lap)
    in (the|this) house (he|she) (have)? (not|never)
    (when|once|as soon as) >(the sun|night|evening|dusk|dawn|morning), if (ever|at all)
    (before|after|until) >(bedtime|lunch|noon|dark|nightfall|daybreak)`
  ),
  marker('and', 'and, plus, as well as, along with, including'),
  marker('or', 'or, nor, let alone'),
  marker(
    'then',
    `
    then, because, cause, cuz, since, while, until, unless, before, after, when, whenever, if, so (he|she|i|we), which
    instead, while (i|we|other) !(~(him|her|pet|stroke|brush)) ~ (he|she|$), meanwhile, where (he|she)`
  ),
  marker(
    'contrast',
    `
    but, however, yet, although, though, whereas, except, actually, in fact, in reality
    secretly, deep down, turn out, underneath, apart from, other than`
  ),
  marker(
    'past',
    `
    used to, use to, formerly, former, previously, originally, initially, at first, was once, ^once !(he|she|you|a|in)
    in the (past|beginning), as (a)? (kitten|baby|youngster), in (younger|early|kitten) (day|year), in (youth|prime)
    when (he|she)? (was)? (young|younger|little|small|tiny|kitten|baby), years ago, back (then|in the day)
    start (out|off), when (we|i|he|she) (first)? (get|adopt|bring|find|rescue|meet) (him|her)
    when (he|she|we|i) first, when (he|she) arrive, (come to us|arrive) (as)?, as a (young|younger) cat
    in (his|her) (kittenhood|heyday), once upon a time, before (he|she) was (neuter|spay|fix)
    for the first (few)? (week|month|year), ^for (years|months)`
  ),
  marker('filler', '(get|is|not|grown|become) used to'),
  marker(
    'now',
    `
    now, nowadays, these days, today, lately, currently, recently, since then, eventually
    (turn|grow|grew|grown|blossom) into, have become, became, in old age, as an adult, (but|and) since, ever since
    over time, with age, this year, at last, finally`
  ),
  marker(
    'noLonger',
    `
    not (anymore|any more|any longer|now|these days), no (longer|more) $, (grew|grown|grow) out of (it|that)
    (outgrew|outgrown) (it|that), (stop|quit) (that)? $, those days are (over|go)
    (is|the) (exact|polar|total|complete)? opposite $, that (last|change|end|not last), not last $
    that (phase|stage) (is)? (over|pass|end), (get|is) over (it|that), give (it|that) up
    (those|that) (day|time) (long)? (go|behind|past), not so $`
  ),
  marker(
    'late',
    `
    rip !(up|around|through|the|my|apart|into), rest in peace, rest easy, pass away, (he|she|who) passed, died
    rainbow bridge, cross the bridge, miss (him|her|you), in (loving)? memory, (my|our) late, no longer with us
    put to sleep, in heaven, (we|i) lose (him|her), (leave|lose) (us|him|her) (last|in|this|at)
    (is|been) go (now|for|since), (feel|is|so|sit) empty, (i|we) (still)? miss, dearly (miss|depart), angel now
    gained wings, put down last, sleep tight, forever in, (my|our) angel $`
  ),
  marker(
    'seeming',
    `
    ^(may|might)? (look|seem|appear) !(out|at|outside|down|for|through|to|after), pretend to be, come (across|off) as
    (you|people|everyone) (might)? (think|assume|expect), (i|we) (thought|wish|hope), wish, supposed to be, supposedly
    if only, despite, ^unlike
    (shelter|rescue|breeder|foster|vet|they|listing|profile|ad) (tell|say|warn|describe|label|call|list|promise|
      claim|swore), (we|i) (was|were) (tell|promise|warn), (advertise|list|label|describe|bill|sold) as
    (i|we) (expect|want|assume) !(him|her), mistake (him|her)? for, not be fool by, not let >(~fool), face of
    look like (a|an), at first glance, on the (outside|surface)`
  ),
  marker(
    'thisCat',
    `
    ^(he|she), this (one|guy|girl|boy|cat), and (he|she), ^(the|my|our) cat !(tree|bed|tower|grass|next door)
    this (little)? (lady|fellow|fella|lad|chap|dude|kitten), (he|she) (on the other hand|by contrast)`
  ),
  marker(
    'otherCat',
    `
    ^(my|our|the) (other|previous|last|first|older|younger) (cat|cats|one), ^(his|her) (${SIBLING}|mom|mother)
    ^(neighbor|friend|roommate|next door) (cat|cats), ^(most|other|some) cats
    ^(the|our|my) other (one|two|three|four|boy|girl|kitten), ^the (old|last|previous) (one|cat)
    ^the (others|rest) !(of|day), ^the cat next door`
  ),
  marker(
    'someoneElse',
    `
    ^(i|we) (myself|personally)? (love|like|hate|enjoy|prefer|am) !(him|her|how|that|when|it|you|this|the way|
      watching)
    ^(my|our|the) (dog|puppy|husband|wife|partner|boyfriend|girlfriend|son|daughter|kid|roommate) (is|are|love|like|
      hate), ^i (a|an|the), ^i work, ^(i|we) (am|are) the
    ^(my|our) (mom|dad|mother|father|brother|sister|flatmate|toddler|child) (is|are|love|like|hate)
    ^the (dog|puppy|tabby|ginger|calico|tortie|tuxedo) (hog|take|get|own|claim|prefer|sleep)`
  ),
  marker(
    'bystander',
    `
    ^(i|we) (sit|sleep|nap|lie|lounge|jog|wake|get up|stay|sunbathe|read|eat|garden|swim|live on) !(~(him|her|he|she))
    ^(my|our|the) (dog|puppy|husband|wife|partner|boyfriend|girlfriend|son|daughter|kid|child|toddler|roommate|
      tabby|ginger|calico|tortie|tuxedo|kitten|older|elder|eldest|younger|${SIBLING}) !(~(him|her|he|she))`
  ),
  marker(
    'offered',
    `
    bought, purchased, (we|i) (get|build|built|made|order) (him|her) (a|an), splurge on
    spend ~ (fortune|dollar|pound|money|quid) on`
  ),
];
