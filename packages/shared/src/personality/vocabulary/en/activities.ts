// English words for what a cat does with no furniture.

import { act, shunned, thing, type Entry } from '../entries';
import { SIBLING } from './parts';

const PUSH =
  '(knock|nock|push|swat|bat|swipe|shove|nudge|sweep|smack|yeet|flick|tip|slide|tap|whack|boop|paw|throw)';
const STUFF =
  '(thing|stuff|object|item|everything|anything|glass|cup|mug|pen|vase|ornament|drink|phone|remote|shit|crap)';
const RUN = `(run|race|tear|sprint|dash|zip|bolt|gallop|charge|fly|dart|thunder|barrel|rocket|
  speed|careen|hurtle|rip|bomb|whizz|scamper|stampede|leg it|hare|pelt|career|streak|whiz|
  blast|skid|skitter|scoot|rampage|bound|shoot|whirl|crash|belt|scramble)`;
const SPOT = '(belly|tummy|chin|ear|head|back|cheek|butt|bum|neck|face|booty)';

export const ACTIVITIES: Entry[] = [
  act(
    'pushing',
    `
    ${PUSH} ~ (off|off of|from) (kitchen|coffee|bedside)? (table|counter|desk|shelf|edge|nightstand|dresser|surface|
      worktop|windowsill|ledge|bookshelf|sofa|bed), ${PUSH} ~ (onto|to|on) (floor|ground)
    (knock|nock|push|swat|bat|swipe|shove|nudge|yeet|sweep|smack) ~ off, (knock|nock|push|tip) ~ (over|down)
    (knock|push|shove|topple|yeet) ${STUFF}, topple, (test|check|study|experiment with) ~ gravity
    gravity (test|tester|check|experiment|research|inspector), clear (off)? (table|desk|shelf|counter|nightstand)
    send ~ (fly|crash|tumble|to the floor|over the edge), end up on the floor
    (nothing|no ${STUFF}) ~ (table|counter|shelf|desk|edge) is safe, (nothing|no ${STUFF}) is safe on
    no ${STUFF} (stay|survive|last|remain|is safe), ${STUFF} ~ (hit|meet|land on|belong on|go on) (floor|ground)
    (send|launch) ${STUFF}, (break|smash|shatter) ~ (mug|glass|vase|cup)
    (clear|sweep|empty) (every|any)? (surface|mantel|mantelpiece|dresser)
    (edge|inch|ease|scoot|hook|drop) ${STUFF} ~ (off|edge), ${PUSH} ~ (to|toward|over) the edge
    watch (it|them|thing) (fall|drop), knocker (over|off), not leave ${STUFF} on (table|counter|desk)
    ${PUSH} ~ (onto|to) (carpet|rug|tile)`
  ),
  act(
    'wrestling',
    `
    wrestle, wrassle, wrastle, wresle, restle, rassle, wrestler, tussle, scuffle, spar, grapple, roughhouse
    rough house, brawl, tackle, boxing, wwe, wrestlemania, mma, (play|mock|pretend) (fight|battle), playfight
    play rough, rough play, rough and tumble, (bunny|rabbit) kick, body slam, headlock, smackdown
    (fight|scrap|battle|tumble|roll around) (with)? ${SIBLING}, (ambush|pounce on|pin|jump on|attack) ${SIBLING}
    fight $, (pin|ambush|jump|pounce on|clobber|pummel|bodyslam|flatten) (the)? (dog|puppy|kitten|other cat)
    (fight|scrap|battle|tumble|box) with !(toy), rumble, fisticuffs, judo, sumo, jiu jitsu, kung fu, skirmish, scrum
    duel, (mock|play|friendly) (combat|scrap|brawl|bout), fight club, cage match, suplex
    (roll|tumble) (around|about) with, (ball|tangle) of (fur|limb|leg) and, sparring partner, horseplay`
  ),
  thing(
    'zoomies',
    `
    zoomies, zoomie, zoomy, zommies, zoomees, (mad|crazy|funny) (half hour|hour|five minute|dash|minute|moment)
    burst of (speed|energy), parkour, racetrack, race track, grand prix, nascar, indy 500`
  ),
  act(
    'zoomies',
    `
    zoom, sprint, gallop, stampede
    ${RUN} (madly|wildly|full speed)? (around|round|about|through|up and down|back and forth|across|all over|
      from room to room|from one end|laps), ${RUN} (up|down|along) (hall|hallway|stair|corridor), (do|does) laps
    laps (of|around|round), (bounce|ricochet) off (wall|furniture)
    ${RUN} like (crazy|mad|maniac|lunatic|madman|possessed), run (wild|amok|riot), ${RUN} (the)? length of
    ${RUN} (up|down|along|round|around|through) (house|flat|apartment|room|landing|staircase)
    ${RUN} (at)? (full|top|breakneck|warp) (speed|tilt|pelt), ${RUN} (in)? circle
    ${RUN} (from)? (room to room|end to end), (sudden|random|wild|frantic) (sprint|dash|run|burst)
    (hall|hallway|house|flat) (into|as|become) (racetrack|runway|speedway|drag strip), speedway, ricochet
    tear (it)? up the (hall|house), (flat out|mad) run, frap, midnight crazies
    ${RUN} like (the)? (wind|rocket|bullet|demon|loon)`
  ),
  act(
    'grooming',
    `
    groom, groomer $, preen, primp, (wash|clean|bathe|lick) self, self (groom|clean|care)
    (lick|wash|clean) (fur|coat|paw|face|whisker|toe|belly|tail|ear|leg|bean), give self ~ (bath|wash|clean)
    (always|constantly|forever|hour|age|day|time) (wash|clean|lick|bathe) !(me|my|us), (tongue|spit) bath
    (long|good|thorough) wash, wash (after|before|constantly|for|a lot)
    keep (self|coat|fur) ~ (clean|spotless|immaculate|pristine|tidy)
    (wash|clean|lick|polish|tidy|smooth) (every|each)? (inch|hair|toe|paw|coat|fur)
    (wash|clean|lick) ~ (head|nose|ear) to (toe|tail), (spend|take) ~ (wash|lick|clean)
    (wash|bathe) (often|daily|meticulously|obsessively|endlessly|thoroughly|carefully)
    (daily|morning|lengthy|careful|full) (wash|toilette), personal hygiene, (tend|attend|see) to (coat|fur), wash $
    keep ~ (spotless|immaculate|pristine|gleam|glossy), (wash|clean) (behind|between) (ear|toe)`
  ),
  act(
    'kneading',
    `
    knead, kneader, (make|bake) (air)? (biscuit|muffin|bread|dough|pudding), massage (me|my|us)
    (pad|paddle|tread|march) on (me|my|blanket)
    (tread|pad|paddle|march|push|press|pump|massage|work|stomp) ~ with (both|front)? paw, tread on
    (tread|march) in place, paw (go|pump|work) (up and down|left right)
    (pad|paddle|march|stomp|trample|pump|pummel|knead|massage) (on|at|away on)? (duvet|blanket|quilt|pillow|cushion|
      stomach|tummy|lap|chest|sweater|jumper|thigh), need (on)? my (sweater|jumper|stomach|tummy|belly|leg|blanket)
    (work|pump|flex|press|push) (front)? paw (into|on|in and out), (left|one) paw ~ (right|other) paw
    (treat|work) ~ like (bread)? dough, dough, make (cookie|pizza|scone)
    (press|push|pump|work) (front)? paw (rhythmically|alternately|slowly|gently)`
  ),
  thing(
    'kneading',
    `
    biscuit (maker|making|factory|baker|business|shift|duty|time|production|session), (air|happy) biscuit
    ^biscuit >($|and), bakery, baker, happy (paw|foot)`
  ),
  thing(
    'petting',
    `
    petting, pets, pats, scritch, skritch, scratchies, stroke, rubs
    ${SPOT} (rub|rubs|scratch|scritch|pat|pats|pets|tickle|massage|stroke)
    (scratch|rub|tickle) (behind|under|on|between) ${SPOT}, (a|good) fuss !(about|over food), brush`
  ),
  act(
    'petting',
    `
    petted, (being|be|get) (pet|pat|touch|rub|scratch|fuss|tickle|massage)
    (pet|pat|touch|fuss) (him|her) !(food|toy|bed|scratch|scratcher|cat|new), to pet, caress
    (rub|scratch|tickle|touch) (his|her) (belly|tummy|chin), rua
    (scratch|rub|rubs|tickle|massage|scritch) (behind|under|between)? (his|her) ${SPOT}
    ${SPOT} (scratched|rubbed|tickled) $, for (a)? fuss, fusses, (make|made) a fuss (of|over)
    (push|shove|press|butt|nudge|bump|ram) (head|face|cheek) (into|under|against) (hand|palm)
    (headbutt|nudge|paw at) (my|your) hand, (offer|present|show) (his|her) (belly|tummy|chin)
    (human|my) (touch|hand) $, (being|be) (handle|smooth) $`
  ),
  shunned(
    'petting',
    `
    (bite|swat|hiss|scratch|swipe|flinch|leave|nip|growl|duck|walk off|walk away|run) ~ (if|when) ~ (pet|petted|
      touch|stroke), hands off, no touchy, (pet|touch|stroke) (him|her) and ~ (bite|lose|bleed|regret)
    look but not touch
    (duck|dodge|avoid|evade|flinch|shrink|swat|bite) (away)? (from|at|under)? (any|my|your|the|
      outstretched) hand (that)? (try)? (to pet|to stroke|to touch)?
    (try to|if you) (pet|stroke|touch) (him|her)? ~ (bite|swat|hiss|claw|leave|bleed|go|run)
    (petting|pets|stroke|touch) ~ (earn|get you|end in|result in|met with|mean) ~ (bite|swat|hiss|claw|blood|
      scratch|swipe), keep (your)? hand (off|to yourself), untouchable, no touching`
  ),
  shunned(
    'grooming',
    `
    unkempt, (slack|lax|lazy|careless|sloppy|bad|terrible|hopeless) (about|at|with|on) (groom|wash|hygiene)
    let (coat|fur) (get|go)? (mat|tangle)`
  ),
];
