// English function words: negation, lists, contrast, tense and subject.

import { marker, negation, type Entry } from '../entries';
import { SIBLING } from './parts';

export const GRAMMAR: Entry[] = [
  negation(
    'ahead',
    `
    not, no, never, neither, non, hardly, barely, rarely, seldom, scarcely, zero
    far from, anything but, opposite of, by no means, in no way, nowhere near
    least, less, no longer, not much of, not one (for|to), (not|hardly|never) what (you|i|anyone) (might)? call
    not call, not in (least|slightest), not (least|slightest) bit, yet to, lack
    (never|not) (once|ever)? (see|catch|know), never (learn|figure out) (how)? to
    stop, quit, give up, unable to, fail to, too (old|fat|dignified|proud|big) to`
  ),
  marker(
    'adverb',
    'always, often, usually, constantly, mostly, sometimes, only'
  ),
  marker(
    'filler',
    `
    a, an, the, his, her, their, its, my, our, your, him, it, them, this, that, those, these
    he, she, they, is, was, are, were, be, been, do, does, did, will, would, can, could, have
    to, of, very, really, so, too, quite, pretty, rather, fairly, super, extremely, incredibly
    totally, absolute, completely, utterly, truly, genuinely, seriously, especially, particularly
    exactly, remotely, overly, terribly, somewhat, slightly, bit, little, kinda, kind of, sort of
    such, real, most, more, much, any, all, some, every, even, ever, just
    still, also, get, new, own, big, fancy, expensive, whole, entire, at all, once, simply
    not only, no matter, no (apparent|good)? reason, no one, without fail, non stop
    (not|never) (stop|quit), not help but, never fail to, not wait (to|for), if not
    (not|never|hardly|rarely) a day (go by|pass)? (without|that not|when not), not go ~ without
    like (a|an) !(box|good|warm|cardboard|nice|belly|chin|head|sunny|soft|cuddle|fuss|stroke|nap|chat)
    like (crazy|mad|clockwork|he|she|nobody), (look|sound|act|feel|smell|just) like, now and (then|again)
    (when|if|unless) (hungry|scare|startle|nervous|sleepy), anymore, either, anyway, whatsoever, there, near $, one bit
    direct, actual, literally, basically, definitely, certainly, generally, naturally, surprisingly, ridiculously, insanely, unbelievably, painfully, fiercely, highly, deeply, total, complete, proper`
  ),
  marker('and', 'and, plus, as well as, along with, including'),
  marker('or', 'or, nor, let alone'),
  marker(
    'then',
    `
    then, because, cause, cuz, since, while, until, unless, before, after, when, whenever
    if, so (he|she|i|we), which, instead`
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
    when (he|she)? (was)? (young|younger|little|small|tiny|kitten|baby), years ago, back (then|in the day), start (out|off)
    when (we|i|he|she) (first)? (get|adopt|bring|find|rescue|meet) (him|her), when (he|she|we|i) first, when (he|she) arrive, (come to us|arrive) (as)?`
  ),
  marker('filler', '(get|is|not|grown|become) used to'),
  marker(
    'now',
    `
    now, nowadays, these days, today, lately, currently, recently, since then, eventually
    (turn|grow|grew|grown|blossom) into, have become, became, in old age, as an adult`
  ),
  marker(
    'noLonger',
    `
    not (anymore|any more|any longer|now|these days), no (longer|more) $, (grew|grown|grow) out of (it|that)
    (outgrew|outgrown) (it|that), (stop|quit) (that)? $, those days are (over|go)
    (is|the) (exact|polar|total|complete)? opposite $`
  ),
  marker(
    'late',
    `
    rip !(up|around|through|the|my|apart|into), rest in peace, rest easy, pass away, (he|she|who) passed, died, rainbow bridge
    cross the bridge, miss (him|her|you), in (loving)? memory, (my|our) late, no longer with us, put to sleep, in heaven, (we|i) lose (him|her)`
  ),
  marker(
    'seeming',
    `
    ^(may|might)? (look|seem|appear) !(out|at|outside|down|for|through|to|after), pretend to be, come (across|off) as
    (you|people|everyone) (might)? (think|assume|expect), (i|we) (thought|wish|hope), wish, supposed to be, supposedly, if only, despite`
  ),
  marker('thisCat', '^(he|she), this (one|guy|girl|boy|cat), and (he|she)'),
  marker(
    'otherCat',
    `
    ^(my|our|the) (other|previous|last|first|older|younger) (cat|cats|one), ^(his|her) (${SIBLING}|mom|mother)
    ^(neighbor|friend|roommate|next door) (cat|cats), ^(most|other|some) cats`
  ),
  marker(
    'someoneElse',
    `
    ^(i|we) (myself|personally)? (love|like|hate|enjoy|prefer|am) !(him|her|how|that|when|it|you|this|the way|watching)
    ^(my|our|the) (dog|puppy|husband|wife|partner|boyfriend|girlfriend|son|daughter|kid|roommate) (is|are|love|like|hate)
    ^i (a|an|the), ^unlike
    ^i work`
  ),
];
