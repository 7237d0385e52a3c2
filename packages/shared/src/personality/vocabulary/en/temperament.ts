// English words for energy, boldness, mischief, appetite and voice.

import { high, low, topic, type Entry } from '../entries';
import { GUEST, PERSON } from './parts';

const FOOD =
  '(food|meal|snack|treat|dinner|breakfast|kibble|supper|second|scrap)';
const MEOW =
  '(meow|miaow|mew|yowl|howl|cry|talk|chat|chirp|trill|yell|scream|sing|complain|chatter)';
const ALL_THE_TIME = `(all day|all the time|constantly|nonstop|non stop|a lot|lots|
  endlessly|incessantly|24 /? 7|most of (day|time)|day away|around the clock)`;

export const TEMPERAMENT: Entry[] = [
  high(
    'energy',
    `
    energetic, energic, enrgetic, active, hyper, hyperactive, lively, playful, frisky, bouncy, peppy, zippy, zesty, spry, sprightly, spirited, vivacious
    athletic, athlete, sporty, acrobat, restless, tireless, rambunctious, boisterous, rowdy, exuberant, excitable, wired, manic, frantic, spunky, kittenish, unstoppable
    (high|full of|lot of|ton of|load of|bag of|endless|boundless|much|bundle of|ball of|bursting with|unlimited|infinite|nonstop|crazy|pure|limitless|kitten|plenty of|have) energy, energy (to burn|to spare|for days)
    full of (bean|life|pep|zip), on the (go|move), live wire, livewire, firecracker, whirlwind, tornado, dynamo, spitfire, wild child, (energizer|duracell) bunny, perpetual motion, high octane, turbo
    (never|not) (sit|stay|keep|hold|stand) still, never (still|tired|tire $|rest $|sleep $|stop $), (never|not) (slow down|settle down), (never|not) stop (move|play|run|go), always (move|play), no off (switch|button), never run out of (energy|steam), mile a minute
    energy (level)? (high|endless|max|through the roof|off the chart)
    genki, vigorous, animated, busy little, perky, zingy`
  ),
  low(
    'energy',
    `
    lazy, lazybones, lethargic, sluggish, sedentary, inactive, idle, indolent, slothful, sloth, slug, sleepy, sleepyhead, eepy, dozy, drowsy, languid, sedate, placid, mellow, calm, chill, lie back, laidback, relaxed, low key
    (low|zero|no|minimal) energy, (couch|sofa) potato, potato, layabout, lump, slowpoke, slow (moving|pace|down), leisurely, unhurried, (energy|power|battery) saving, (professional|champion|expert) (napper|sleeper), napper
    (sleep|nap|snooze|doze|lounge|lie around|laze) ${ALL_THE_TIME}, (sleep|nap) ~ hours a day, (always|mostly|just|only) (asleep|sleep $|nap $), (barely|hardly|rarely|never) move !(from|off), not move much, not do much
    (love|like|live) (to|for)? (sleep|nap) $, nothing but (sleep|nap), (lie|laze|lounge|loaf) (around|about) $, take it easy, not be bothered to (move|get up|play), rather (sleep|nap), energy of a ~ (sloth|potato|rock|brick|slug)
    energy (level)? (low|zero|none)`
  ),
  topic(
    'exercise',
    'exercise, play $, play (game|chase), play !(with|in), move $, activity'
  ),

  high(
    'boldness',
    `
    brave, bold, fearless, confident, courageous, daring, daredevil, adventurous, adventurer, adventure, intrepid, plucky, gutsy, brazen, unafraid, undaunted, assertive, self assured
    curious, curiosity, inquisitive, nosy, nosey, explorer, explore, investigate, outgoing, extrovert, social butterfly, unflappable, unfazed, bombproof, bomb proof, nerves of steel
    (afraid|scare|frighten) of (nothing|nobody|no one), fear (nothing|nobody|no one), (no|zero|without) (sense of)? fear, (not|never) (afraid|scare|frighten|faze) (of|by) (anything|anyone|much)
    nothing (scare|faze|phase|frighten|rattle|spook|startle), (greet|welcome|inspect|approach|march up to|walk (right|straight)? up to) ${GUEST}, never meet a stranger, first (to|at) the door, (never|not) back down, stand up to, own the place
    greet (everyone|everybody|anyone)`
  ),
  low(
    'boldness',
    `
    shy, timid, skittish, nervous, nervy, anxious, jumpy, jittery, fearful, cautious, wary, bashful, meek, coward, wimp, wimpy, wuss, flighty, timorous, introvert, spooky, highly strung, high strung, on edge, insecure, hesitant
    scaredy (cat)?, scaredycat, (a|big|total) chicken $, (scare|frighten|terrify|spook) $, easily (scare|startle|spook|frighten|overwhelm), (scare|startle|spook|frighten) (easily|easy|at)
    (afraid|scare|terrify|frighten) of (everything|everyone|shadow|world), (jump|flinch|bolt|hide|run|panic) at (slightest|smallest|sudden|loud|tiniest)? (noise|sound|movement|shadow|everything), slow to (warm|trust), (take|need) (time|while|age) to (warm|trust)
    (hide|bolt|vanish|disappear|flee|run and hide|under the bed) ~ (${GUEST}|doorbell|people|someone|anyone), hide (under|behind|beneath) (bed|sofa|couch|furniture), hide (a lot|all day|$), hider, stranger danger`
  ),
  topic('strangers', `${GUEST}, new (thing|place|situation)`),

  high(
    'mischief',
    `
    naughty, mischievous, mischief, cheeky, impish, devious, sneaky, wicked, unruly, disobedient, rebellious, rebel, defiant, destructive, destroyer, chaotic, chaos, mayhem, havoc, shenanigan, misbehave, badly behaved
    troublemaker, trouble !(with|eating|walking|jumping|breathing), rascal, scamp, rogue, scoundrel, imp, gremlin, goblin, menace, devil, demon, terror, hellion, hooligan, brat, bratty, stinker, prankster, vandal, villain, minx, tinker, monkey, terrorist, tearaway
    criminal, crime, felon, thief, klepto, kleptomaniac, bandit, a handful, little (shit|monster|sod|bugger|jerk|horror), up to (no good|something), (get|always) into everything, (destroy|wreck|shred|break) (everything|thing|stuff|house|rule), bad (boy|girl|cat), always (plot|scheme), terrorize
    yancha, roguish, wayward, incorrigible, diabolical, evil, fiendish, ornery`
  ),
  low(
    'mischief',
    `
    (well|best|perfectly|impeccably|beautifully) (behave|mannered), behave, obedient, polite, angelic, (perfect|total|absolute|complete|an) angel, saint, (perfect|true|proper|total) (gentleman|lady), good as gold, goody two shoes
    (good|perfect|impeccable|excellent|lovely) (manner|behavior), (good|goodest) (boy|girl|cat), model (citizen|cat), law abiding, (follow|obey) rule, rule follower, no bother, never (put|set) (paw|foot) wrong, never do anything (wrong|bad)`
  ),

  high(
    'appetite',
    `
    greedy, glutton, gluttonous, hungry, ravenous, voracious, insatiable, foodie, gannet, piggy, piglet, pig, chowhound, starve, hangry, gourmand, beggar, scrounge, overeat
    (food|treat|snack) (motivated|obsessed|driven|oriented|crazy|mad|lover|thief|monster|hound|addict|fiend|focused|goblin|gremlin), (big|huge|healthy|hearty|enormous|massive|good|great|endless|bottomless|large|monster) (appetite|eater), appetite of
    bottomless (pit|stomach), (eat|devour) (everything|anything|a lot|lots|constantly|nonstop|too much|too fast|all day|all the time), eat like (a)? (horse|pig|dog|labrador|champ|vacuum|king|he|she|there|it), out of house and home
    (beg|scream|yell|cry|pester|hunt|look|ask) for (more)? ${FOOD}, (steal|inhale|wolf|scarf|gobble|hoover|devour|scoff|demolish) (down|up|human)? ${FOOD}, (never|not) (say no to|miss|skip|refuse|turn down|pass up|resist) ${FOOD}
    live (to eat|for ${FOOD}), anything for ${FOOD}, (love|like) to eat $, always (eat|snack) $, (think|care) (only)? (about|of) food, (ruled by|think with|led by) (stomach|belly|tummy), (walking stomach|stomach (on|with) leg), lick (bowl|plate) clean, never full, never been fed, garbage disposal, motivated by food
    appetite (huge|high|big|enormous|endless)`
  ),
  low(
    'appetite',
    `
    picky, fussy, finicky, finnicky, choosy, choosey, pernickety, persnickety, (picky|fussy|light|small|poor|dainty|selective|slow|delicate|reluctant|difficult) eater, grazer, food (snob|critic), gourmet, (refined|discerning) palate
    (small|tiny|poor|little|low|no|light|modest|bird like|delicate) appetite, not (much of|have) appetite, eat like a (bird|sparrow|mouse), (barely|hardly) (eat|touch ${FOOD}), eat (very|so)? little, not eat much, (pick|peck|nibble) at ${FOOD}
    (particular|selective) (about|with) (${FOOD}|what), turn (up)? nose (up)? at ~ ${FOOD}, (never|rarely|not) finish, leave (half|most) !(day|time), only eat (one|certain|specific|particular|a few|the most|a little), (coax|persuade|bribe|beg) to eat, sniff ~ walk (away|off)
    appetite (small|low|tiny|poor)`
  ),
  topic('food', 'food, eat $, meal, mealtime'),

  high(
    'voice',
    `
    talkative, talkitive, chatty, vocal, loud, noisy, mouthy, gobby, yappy, shouty, whiny, opinionated, chatterbox, talker, yapper, screamer, singer, loudmouth, motormouth, blabbermouth, conversationalist, vocalize
    meow, miaow, yowl, howl, yell, scream, yap, sing, holler, shout, wail, caterwaul, serenade, narrate, yodel, screm, talk, chat, ${MEOW} (${ALL_THE_TIME}|back|loudly|(at|to|with) ${PERSON})
    (never|not) (shut up|stop ${MEOW}), (lot|lots|plenty|much|something) to say, running commentary, conversation, (big|huge|loud) (voice|mouth), set of (lung|pipe), opinion (on|about), last word, answer back, opera, foghorn, announce`
  ),
  low(
    'voice',
    `
    quiet, quite $, silent, mute, voiceless, soft speak, softly speak, taciturn, of few (word|meow), (tiny|soft|small|quiet|silent|faint) (voice|meow|mew|squeak), quiet as a mouse
    (never|rarely|hardly|barely|not|seldom|scarcely) (make|utter|say|hear)? (sound|peep|noise|word|squeak), (never|rarely|hardly|barely) (hear|heard) ${MEOW}, make no (sound|noise)
    only ${MEOW} (when|if|at|for|once) (hungry)?`
  ),
];
