// English words for how a cat gets on with people and with other cats.

import { attitude, high, low, topic, type Entry } from '../entries';
import { OTHER_CATS, PERSON, REST, SIBLING } from './parts';

const CATS = `(${OTHER_CATS}|${SIBLING}|kitten)`;

export const COMPANY: Entry[] = [
  high(
    'affection',
    `
    affectionate, afectionate, affectionite, loving, lovey, cuddly, snuggly, clingy, needy, devoted, smoochy, soppy, friendly, cuddler, snuggler, velcro, cuddle, snuggle, nuzzle, cling
    (love|cuddle|snuggle) (bug|bunny|monster|muffin|sponge|machine|bear|buddy), lovebug, cuddlebug, snugglebug, lap cat, lapcat, (mama|momma|mommy|mummy|daddy) (boy|girl), (big|total|real) (softie|softy|baby), people (cat|person|oriented)
    (my|our) (little)? shadow, (follow|shadow|trail) ${PERSON}, (glue|attach|stick|bond) to (${PERSON}|side|hip), never leave (my|our) side, (not|never) leave (me|us) alone, (always|constantly) (by|at|on|in) (side|lap)
    (${REST}|climb|jump|settle) (on|in|into|onto) (lap|chest|me), head (butt|bump|bonk), headbutt, attention (seeker|seeking|hog|whore), separation anxiety, (want|need|have) to be (near|with|close to|next to|on|touching) ${PERSON}, full of love, give kiss
    amaenbo, amaenbou, (love|adore|worship) (me|us), obsess with me`
  ),
  low(
    'affection',
    `
    aloof, aloff, independent, independant, standoffish, stand offish, distant, detached, unaffectionate, unfriendly, antisocial, anti social, unsociable, haughty, snooty, snobby, snob, frosty, icy, loner, solitary, lone wolf, ice queen, cold (shoulder|hearted), ^cold $, cold and, ^indifferent $
    keep (to self|distance), do own thing, arm length, on (his|her) (own)? terms, (ignore|barely tolerate|merely tolerate|only tolerate) ${PERSON}, (barely|not|never|hardly) acknowledge, not need (${PERSON}), (treat|see|regard) ${PERSON} (like|as) (staff|servant|furniture)`
  ),
  topic(
    'people',
    'people, human, everyone, everybody, anyone, (me|us) $, (his|her) (family|person)'
  ),
  topic(
    'closeness',
    `affection, attention, hug, kiss, lap, (being|be) (hold|pick up|carry|handle), (human|our|my) company, (be|being) (near|with|around|close to) ${PERSON}`
  ),
  topic(
    'solitude',
    '(own|personal|his|her) space, (be|being) (left)? alone, left alone, alone time, solitude, own company, (be|being) (by self|on own)'
  ),

  high(
    'catSociability',
    `
    cat (friendly|social|sociable|savvy), bonded (pair|with ${CATS}|to ${CATS}), (cuddle|snuggle|groom|mother|nap|sleep|curl|play|hang out|share) (up)? (with)? ${CATS}
    (need|want|have) (lot of|many)? cat (friend|buddy|companion|pal), (love|adore|inseparable from|best friend with|get (along|on) (well|great)? with) ${SIBLING}, take ~ under wing
    (affectionate|cuddly|loving|outgoing) (with|to|toward) ${CATS}`
  ),
  low(
    'catSociability',
    `
    (be|as|prefer|strictly|being) (only|solo|single|sole) (cat|pet|child), ^only (cat|pet) (home|household|$), cat (aggressive|selective|intolerant|reactive), territorial, cat free home, one cat (home|household)
    (fight|pick fight|scrap) (with)? ${OTHER_CATS}, (hate|not stand|hiss at|not get (along|on) with) ${SIBLING}, not play well with other, chase ${OTHER_CATS} (off|away|out), not share ~ with ${OTHER_CATS}
    (aloof|nervous|shy|anxious|stress|timid) (with|around|by) ${OTHER_CATS}`
  ),
  topic('cats', OTHER_CATS),
  attitude(
    'friendly',
    'ahead',
    `
    get (along|on) (well|great|fine|famously|brilliantly|beautifully)? with, get along, befriend, (make|best|is) (friend|bud|buddy|pal|mate) (with|to), friend with, bff, besties
    (good|great|fine|friendly|gentle|sociable|social|wonderful|fantastic|happy|happiest|ok|okay|nice|sweet|brilliant|patient|well|excellent) (with|to|toward), (good|great|fine|happy|happiest|comfortable) around, thrive (with|around), socialize with`
  ),
  attitude(
    'hostile',
    'ahead',
    `
    (hiss|growl|spit|swat|swipe|lunge|snarl) at, attack, bully, chase (off|away), beat up, see off, at war with, intolerant of, (no|zero) tolerance for
    (aggressive|hostile|mean|nasty|bad|grumpy|spicy|terrible|awful|unfriendly|standoffish) (with|to|toward|around)`
  ),
  attitude('hostile', 'behind', 'hiss, growl, enemy, war, puff up'),
];
