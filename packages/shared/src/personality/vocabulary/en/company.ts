// English words for how a cat gets on with people and with other cats.

import { attitude, high, low, topic, type Entry } from '../entries';
import { OTHER_CATS, PERSON, REST, SIBLING } from './parts';

const CATS = `(${OTHER_CATS}|${SIBLING}|kitten)`;

export const COMPANY: Entry[] = [
  high(
    'affection',
    `
    affectionate, afectionate, affectionite, loving, lovey, cuddly, snuggly, clingy, needy, devoted, smoochy, soppy
    friendly, cuddler, snuggler, velcro, cuddle, snuggle, nuzzle, cling
    (love|cuddle|snuggle) (bug|bunny|monster|muffin|sponge|machine|bear|buddy), lovebug, cuddlebug, snugglebug
    lap cat, lapcat, (mama|momma|mommy|mummy|daddy) (boy|girl), (big|total|real) (softie|softy|baby)
    people (cat|person|oriented), (my|our) (little)? shadow, (follow|shadow|trail) ${PERSON}
    (glue|attach|stick|bond) to (${PERSON}|side|hip), never leave (my|our) side, (not|never) leave (me|us) alone
    (always|constantly) (by|at|on|in) (side|lap), (${REST}|climb|jump|settle) (on|in|into|onto) (lap|chest|me)
    head (butt|bump|bonk), headbutt, attention (seeker|seeking|hog|whore), separation anxiety
    (want|need|have) to be (near|with|close to|next to|on|touching) ${PERSON}, full of love, give kiss, amaenbo
    amaenbou, (love|adore|worship) (me|us), obsess with me, doting, adoring, cuddlesome, lovey dovey, smoocher
    touchy feely, tactile, sweet and loving, people (loving|lover|pleaser)
    lap (magnet|warmer|lover|addict|hog|sitter|monster|seeker|fungus), sooky, sook, cuddle (puddle|fiend|addict)
    (${REST}|climb|crawl|settle|plop) (on|in|into|onto|across|against) (someone|anyone|nearest)? (lap|laps|chest|
      shoulder|neck|knee|arm), (always|constantly) (underfoot|on top of me|with me|beside me|next to me|near me)
    follow ~ (everywhere|room to room|bathroom), (weave|wind|wrap|twine) (around|round|between|through) (leg|ankle)
    (cry|pine|sulk|mope) (when|if|whenever) (i|we) (leave|go out), not bear to be (apart|alone|away)
    (glue|stick|attach) to (leg|ankle|heel), inseparable from (me|us), all over (me|us), (lick|kiss) my (face|nose)
    (ask|beg|demand|want) to be (hold|pick up|carry), smother ~ (love|affection|kiss)
    love (his|her) (human|people|person), warm hearted, second shadow, sweetie, forever underfoot
    (be|is|go) wherever (i|we), wherever (i|we) (go|am|are)
    (never|not) more than a (step|foot|few feet) (behind|away), (cuddle|snuggle) up (to|with) ${PERSON}
    (appear|arrive|on me) (the)? (moment|second|minute) (i|you) sit, keep (me|us) company
    (sleep|curl up) (next to|beside|against) (me|us), love (on|to love) (me|us|everyone)
    (lot|load|plenty|much) (of)? love to give, people are (his|her) favorite`
  ),
  low(
    'affection',
    `
    aloof, aloff, independent, independant, standoffish, stand offish, distant, detached, unaffectionate, unfriendly
    antisocial, anti social, unsociable, haughty, snooty, snobby, snob, frosty, icy, loner, solitary, lone wolf
    ice queen, cold (shoulder|hearted), ^cold $, cold and, ^indifferent $, keep (to self|distance), do own thing
    arm length, on (his|her) (own)? terms, (ignore|barely tolerate|merely tolerate|only tolerate) ${PERSON}
    (barely|not|never|hardly) acknowledge, not need (${PERSON})
    (treat|see|regard) ${PERSON} (like|as) (staff|servant|furniture), unloving, undemonstrative, disdainful, imperious
    snobbish, stuck up, unapproachable, remote >($|and), chilly >($|and), prickly, reserved, cool and distant
    tolerate (me|us|human|people) >(at best|$), (tolerate|put up with) (my|our) (presence|existence)
    keep ${PERSON} at (distance|bay), (act|pretend) (like|as if)? (i|we) not exist
    (little|no) (time|use|need) for ${PERSON}, not care (if|whether) (i|we)
    only (come|want|like|need|notice) (to)? (me|us)? (for|at|when) (food|meal|mealtime|dinner|feed)
    leave the room when, (squirm|wriggle|struggle) (when|if) (hold|pick up), live own life, go own way
    (never|not) come (to|near) (me|us), look (right|straight)? through (me|us), from across the room
    (not|never) (seek|want|ask for) (out)? (company|contact), (happy|content|happiest) (on own|by self|alone) $
    (human|people) are (optional|furniture|staff), (not|never) (much|big) for (people|human), above it all
    (not|never) deign, (grace|honor) (me|us) with, by appointment`
  ),
  topic(
    'people',
    'people, human, everyone, everybody, anyone, (me|us) $, (his|her) (family|person)'
  ),
  topic(
    'closeness',
    `
    affection, attention, hug, kiss, lap, (being|be) (hold|pick up|carry|handle), (human|our|my) company
    (be|being) (near|with|around|close to) ${PERSON}, physical contact, cuddle time, lap time, laps`
  ),
  topic(
    'solitude',
    `
    (own|personal|his|her) space, (be|being) (left)? alone, left alone, alone time, solitude, own company
    (be|being) (by self|on own)`
  ),

  high(
    'catSociability',
    `
    cat (friendly|social|sociable|savvy), bonded (pair|with ${CATS}|to ${CATS})
    (cuddle|snuggle|groom|mother|nap|sleep|curl|play|hang out|share) (up)? (with)? ${CATS}
    (need|want|have) (lot of|many)? cat (friend|buddy|companion|pal)
    (love|adore|inseparable from|best friend with|get (along|on) (well|great)? with) ${SIBLING}, take ~ under wing
    (affectionate|cuddly|loving|outgoing) (with|to|toward) ${CATS}
    (thrive|happiest|best|flourish) (in|on|among|around|with) (company of)? ${OTHER_CATS}
    (need|crave|seek|want|enjoy) (company of)? ${OTHER_CATS}
    (must|should|need to) (be)? (adopt|rehome|home|go) (home)? with (${CATS}|buddy|friend)
    (adopt|foster|welcome|greet|babysit|look after|nurture) ${CATS}, (lonely|lose|miserable) without (${CATS}|buddy)
    cat cat, (great|well|thrive|happy) in multi cat, popular with ${CATS}, touch nose with
    (pal|buddy|chum) (around|up)? with ${CATS}, friend (to|of) ${OTHER_CATS}
    (play|get on|get along) (nicely|well|happily|beautifully) with (others|foster|${CATS})`
  ),
  low(
    'catSociability',
    `
    (be|as|prefer|strictly|being) (only|solo|single|sole) (cat|pet|child), ^only (cat|pet) (home|household|$)
    cat (aggressive|selective|intolerant|reactive), territorial, cat free home, one cat (home|household)
    (fight|pick fight|scrap) (with)? ${OTHER_CATS}, (hate|not stand|hiss at|not get (along|on) with) ${SIBLING}
    not play well with other, chase ${OTHER_CATS} (off|away|out), not share ~ with ${OTHER_CATS}
    (aloof|nervous|shy|anxious|stress|timid) (with|around|by) ${OTHER_CATS}, no other (cat|cats|pets)
    (only|sole) (cat|pet) in, (not|never) share (home|house|space|territory)
    (best|better|happier|happiest) (off)? (as)? (alone|on own|solo|singleton)
    (single|solo) (cat|pet) (home|household)
    (go for|go after|pick on|terrorize|run off|feud with|clash with|scream at) ${OTHER_CATS}
    (sight|smell|whiff) of (${OTHER_CATS}|cat) ~ (hiss|growl|rage|fury)
    ${OTHER_CATS} (need not apply|not welcome|stress|make (him|her) (hiss|angry|furious)), not do ${OTHER_CATS}
    (boss|swat|smack|slap|chase|torment|intimidate) ${OTHER_CATS}`
  ),
  topic('cats', OTHER_CATS),
  attitude(
    'friendly',
    'ahead',
    `
    get (along|on) (well|great|fine|famously|brilliantly|beautifully)? with, get along, befriend
    (make|best|is) (friend|bud|buddy|pal|mate) (with|to), friend with, bff, besties
    (good|great|fine|friendly|gentle|sociable|social|wonderful|fantastic|happy|happiest|ok|okay|nice|sweet|
      brilliant|patient|well|excellent) (with|to|toward), (good|great|fine|happy|happiest|comfortable) around
    thrive (with|around), socialize with`
  ),
  attitude(
    'hostile',
    'ahead',
    `
    (hiss|growl|spit|swat|swipe|lunge|snarl) at, attack, bully, chase (off|away), beat up, see off, at war with
    intolerant of, (no|zero) tolerance for
    (aggressive|hostile|mean|nasty|bad|grumpy|spicy|terrible|awful|unfriendly|standoffish) (with|to|toward|around)`
  ),
  attitude('hostile', 'behind', 'hiss, growl, enemy, war, puff up'),
  topic(
    'cats',
    `
    (company|companionship) of ${OTHER_CATS}, cat (companionship|playmate|sibling|neighbor), other of (his|her) kind
    other (floof|furball|moggy|puss|fur baby)`
  ),
];
