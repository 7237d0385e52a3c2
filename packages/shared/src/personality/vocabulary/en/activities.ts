// English words for what a cat does with no furniture.

import { act, shunned, thing, type Entry } from '../entries';
import { SIBLING } from './parts';

const PUSH =
  '(knock|nock|push|swat|bat|swipe|shove|nudge|sweep|smack|yeet|flick|tip|slide|tap|whack|boop|paw|throw)';
const STUFF =
  '(thing|stuff|object|item|everything|anything|glass|cup|mug|pen|vase|ornament|drink|phone|remote|shit|crap)';
const RUN =
  '(run|race|tear|sprint|dash|zip|bolt|gallop|charge|fly|dart|thunder|barrel|rocket|speed|careen|hurtle|rip|bomb|whizz|scamper|stampede|leg it|hare|pelt|career|streak|whiz|blast|skid|skitter|scoot|rampage|bound|shoot|whirl|crash|belt|scramble)';
const SPOT = '(belly|tummy|chin|ear|head|back|cheek|butt|bum|neck|face|booty)';

export const ACTIVITIES: Entry[] = [
  act(
    'pushing',
    `
    ${PUSH} ~ (off|off of|from) (kitchen|coffee|bedside)? (table|counter|desk|shelf|edge|nightstand|dresser|surface|worktop|windowsill|ledge|bookshelf|sofa|bed)
    ${PUSH} ~ (onto|to|on) (floor|ground), (knock|nock|push|swat|bat|swipe|shove|nudge|yeet|sweep|smack) ~ off, (knock|nock|push|tip) ~ (over|down)
    (knock|push|shove|topple|yeet) ${STUFF}, topple, (test|check|study|experiment with) ~ gravity, gravity (test|tester|check|experiment|research|inspector)
    clear (off)? (table|desk|shelf|counter|nightstand), send ~ (fly|crash|tumble|to the floor|over the edge), end up on the floor
    (nothing|no ${STUFF}) ~ (table|counter|shelf|desk|edge) is safe, (nothing|no ${STUFF}) is safe on`
  ),
  act(
    'wrestling',
    `
    wrestle, wrassle, wrastle, wresle, restle, rassle, wrestler, tussle, scuffle, spar, grapple, roughhouse, rough house, brawl, tackle, boxing, wwe, wrestlemania, mma
    (play|mock|pretend) (fight|battle), playfight, play rough, rough play, rough and tumble, (bunny|rabbit) kick, body slam, headlock, smackdown
    (fight|scrap|battle|tumble|roll around) (with)? ${SIBLING}, (ambush|pounce on|pin|jump on|attack) ${SIBLING}, fight $`
  ),
  thing(
    'zoomies',
    'zoomies, zoomie, zoomy, zommies, zoomees, (mad|crazy|funny) (half hour|hour|five minute|dash|minute|moment), burst of (speed|energy), parkour, racetrack, race track, grand prix, nascar, indy 500'
  ),
  act(
    'zoomies',
    `
    zoom, sprint, gallop, stampede, ${RUN} (madly|wildly|full speed)? (around|round|about|through|up and down|back and forth|across|all over|from room to room|from one end|laps)
    ${RUN} (up|down|along) (hall|hallway|stair|corridor), (do|does) laps, laps (of|around|round), (bounce|ricochet) off (wall|furniture), ${RUN} like (crazy|mad|maniac|lunatic|madman|possessed), run (wild|amok|riot)`
  ),
  act(
    'grooming',
    `
    groom, groomer $, preen, primp, (wash|clean|bathe|lick) self, self (groom|clean|care), (lick|wash|clean) (fur|coat|paw|face|whisker|toe|belly|tail|ear|leg|bean)
    give self ~ (bath|wash|clean), (always|constantly|forever|hour|age|day|time) (wash|clean|lick|bathe) !(me|my|us), (tongue|spit) bath, (long|good|thorough) wash, wash (after|before|constantly|for|a lot)
    keep (self|coat|fur) ~ (clean|spotless|immaculate|pristine|tidy)`
  ),
  act(
    'kneading',
    `
    knead, kneader, (make|bake) (air)? (biscuit|muffin|bread|dough|pudding), massage (me|my|us), (pad|paddle|tread|march) on (me|my|blanket)
    (tread|pad|paddle|march|push|press|pump|massage|work|stomp) ~ with (both|front)? paw, tread on, (tread|march) in place, paw (go|pump|work) (up and down|left right)`
  ),
  thing(
    'kneading',
    'biscuit (maker|making|factory|baker|business|shift|duty|time|production|session), (air|happy) biscuit, ^biscuit, bakery, baker, happy (paw|foot)'
  ),
  thing(
    'petting',
    `
    petting, pets, pats, scritch, skritch, scratchies, stroke, rubs, ${SPOT} (rub|rubs|scratch|scritch|pat|pats|pets|tickle|massage|stroke)
    (scratch|rub|tickle) (behind|under|on|between) ${SPOT}, (a|good) fuss !(about|over food), brush`
  ),
  act(
    'petting',
    `
    petted, (being|be|get) (pet|pat|touch|rub|scratch|fuss|tickle|massage), (pet|pat|touch|fuss) (him|her) !(food|toy|bed|scratch|scratcher|cat|new), to pet, caress, (rub|scratch|tickle|touch) (his|her) (belly|tummy|chin)
    rua`
  ),
  shunned(
    'petting',
    `
    (bite|swat|hiss|scratch|swipe|flinch|leave|nip|growl|duck|walk off|walk away|run) ~ (if|when) ~ (pet|petted|touch|stroke), hands off, no touchy
    (pet|touch|stroke) (him|her) and ~ (bite|lose|bleed|regret), look but not touch`
  ),
];
