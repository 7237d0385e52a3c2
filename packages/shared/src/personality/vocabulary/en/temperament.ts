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
    energetic, energic, enrgetic, active, hyper, hyperactive, lively, playful, frisky, bouncy, peppy, zippy, zesty
    spry, sprightly, spirited, vivacious, athletic, athlete, sporty, acrobat, restless, tireless, rambunctious
    boisterous, rowdy, exuberant, excitable, wired, manic, frantic, spunky, kittenish, unstoppable
    (high|full of|lot of|ton of|load of|bag of|endless|boundless|much|bundle of|ball of|bursting with|unlimited|
      infinite|nonstop|crazy|pure|limitless|kitten|plenty of|have) energy, energy (to burn|to spare|for days)
    full of (bean|life|pep|zip), on the (go|move), live wire, livewire, firecracker, whirlwind, tornado, dynamo
    spitfire, wild child, (energizer|duracell) bunny, perpetual motion, high octane, turbo
    (never|not) (sit|stay|keep|hold|stand) still, never (still|tired|tire $|rest $|sleep $|stop $)
    (never|not) (slow down|settle down), (never|not) stop (move|play|run|go), always (move|play)
    no off (switch|button), never run out of (energy|steam), mile a minute
    energy (level)? (high|endless|max|through the roof|off the chart), genki, vigorous, animated, busy little, perky
    zingy, stamina, vigor, vim, vitality, frenetic, fidgety, high spirited, spring loaded, supercharged, turbocharged
    inexhaustible, indefatigable, exhausting, hurricane, powerhouse, fireball, sparky, bubbly, nonstop action
    always (up to play|doing something|bounce|run $|busy|in motion), constant motion, constantly (move|in motion)
    (never|not) (run out|wind down|switch off|keep still), not stay put, (hard|impossible) to (tire|wear) out
    not keep up with, battery ~ (never|always full), energy (never|not) (end|run out)
    (bag|bucket|heap|oodle|tons|loads|pile) of (energy|bounce)
    (bounce|buzz|fizz|brim|overflow|vibrate) with (energy|life), play (constantly|nonstop|non stop|all the time)
    bursting with (pep|life|bean), energy (level)? (10|11|100)`
  ),
  low(
    'energy',
    `
    lazy, lazybones, lethargic, sluggish, sedentary, inactive, idle, indolent, slothful, sloth, slug, sleepy
    sleepyhead, eepy, dozy, drowsy, languid, sedate, placid, mellow, calm, chill, lie back, laidback, relaxed, low key
    (low|zero|no|minimal) energy, (couch|sofa) potato, potato, layabout, lump, slowpoke, slow (moving|pace|down)
    leisurely, unhurried, (energy|power|battery) saving, (professional|champion|expert) (napper|sleeper), napper
    (sleep|nap|snooze|doze|lounge|lie around|laze) ${ALL_THE_TIME}, (sleep|nap) ~ hours a day
    (always|mostly|just|only) (asleep|sleep $|nap $), (barely|hardly|rarely|never) move !(from|off), not move much
    not do much, (love|like|live) (to|for)? (sleep|nap) $, nothing but (sleep|nap)
    (lie|laze|lounge|loaf) (around|about) $, take it easy, not be bothered to (move|get up|play)
    energy of a ~ (sloth|potato|rock|brick|slug), energy (level)? (low|zero|none), restful, listless, torpid
    somnolent, snoozy, sleepy head, docile, tranquil, serene, lazy (lump|bum), loafer, idler, slacker, sluggard
    sleeper, dormouse, slowcoach, do (literally|absolutely)? nothing (all day|$), slow (right|way) down
    (barely|hardly|rarely|seldom) (stir|budge|get up|awake|lift), (not|never) even get up
    spend ~ (day|life|time) (asleep|sleep $|nap $|doze|snooze|horizontal), (mostly|permanently|usually) horizontal
    (move|exercise|effort|play) is (too much|overrated|optional|beneath), too much (effort|work)
    (sleep|nap) (is|are) (main|only|favorite)? (hobby|job|sport|activity|pastime)
    (sleep|nap) (for)? (18|19|20|22|23|eighteen|twenty) hour, (never|not) in a (hurry|rush), slow (lane|motion)
    (two|one) speed, low (battery|power|gear), energy of a (houseplant|doormat|cushion|sock|stone)
    sleep and (little|not much|nothing) else, (barely|hardly) a pulse
    (take|live) life (at a (stroll|crawl)|slow|slowly|easy), (mode|setting|state) (asleep|off)
    (rarely|seldom|hardly) (see)? (upright|vertical|conscious)
    (tire|tired|worn out|exhaust) (after|by) (one|two|a minute|walk), (get up|move) (only|just) (for|to)
    idea of exercise, (make|makes) (a)? sloth look, life is one long nap
    rather (snooze|doze|lounge|sleep|nap) ($|than (play|move|run|do))`
  ),
  topic(
    'exercise',
    'exercise, play $, play (game|chase), play !(with|in), move $, activity'
  ),

  high(
    'boldness',
    `
    brave, bold, fearless, confident, courageous, daring, daredevil, adventurous, adventurer, adventure, intrepid
    plucky, gutsy, brazen, unafraid, undaunted, assertive, self assured, curious, curiosity, inquisitive, nosy, nosey
    explorer, explore, investigate, outgoing, extrovert, social butterfly, unflappable, unfazed, bombproof, bomb proof
    nerves of steel, (afraid|scare|frighten) of (nothing|nobody|no one), fear (nothing|nobody|no one)
    (no|zero|without) (sense of)? fear, (not|never) (afraid|scare|frighten|faze) (of|by) (anything|anyone|much)
    nothing (scare|faze|phase|frighten|rattle|spook|startle)
    (greet|welcome|inspect|approach|march up to|walk (right|straight)? up to) ${GUEST}, never meet a stranger
    first (to|at) the door, (never|not) back down, stand up to, own the place, greet (everyone|everybody|anyone)
    dauntless, valiant, heroic, audacious, ballsy, cocky, brash, nerveless, unshakeable, unshakable, imperturbable
    unperturbed, gregarious, self (confident|possessed), sure of self, feisty, confidence, bravery
    (lot|plenty|full) of (gut|nerve|pluck), nothing (bother|intimidate|worry|alarm|ruffle)
    (not|never) (easily)? (faze|rattle|intimidate|daunt)
    (run|trot|stroll|stride|saunter|go|rush|come) (right|straight)? (up|out|over)? to (meet|greet|see)? ${GUEST}
    (say hello|say hi|introduce self) to, (check out|sniff|supervise|investigate|interrogate) ${GUEST}
    first to (investigate|explore|greet|check|meet), (sleep|sit) through (firework|thunder|storm)
    (at home|settle in) (anywhere|immediately|within|right away), stand (his|her) ground, answer the door
    into every (cupboard|corner|bag), (not|never) (run|hide) from (anything|anyone|${GUEST}), stout hearted
    (made|heart) of steel, game for anything, up for anything`
  ),
  low(
    'boldness',
    `
    shy, timid, skittish, nervous, nervy, anxious, jumpy, jittery, fearful, cautious, wary, bashful, meek, coward
    wimp, wimpy, wuss, flighty, timorous, introvert, spooky, highly strung, high strung, on edge, insecure, hesitant
    scaredy (cat)?, scaredycat, (a|big|total) chicken $, (scare|frighten|terrify|spook) $
    easily (scare|startle|spook|frighten|overwhelm), (scare|startle|spook|frighten) (easily|easy|at)
    (afraid|scare|terrify|frighten) of (everything|everyone|shadow|world)
    (jump|flinch|bolt|hide|run|panic) at (slightest|smallest|sudden|loud|tiniest)? (noise|sound|movement|shadow|
      everything), slow to (warm|trust), (take|need) (time|while|age) to (warm|trust)
    (hide|bolt|vanish|disappear|flee|run and hide|under the bed) ~ (${GUEST}|doorbell|people|someone|anyone)
    hide (under|behind|beneath) (bed|sofa|couch|furniture), hide (a lot|all day|$), hider, stranger danger, withdrawn
    retiring, apprehensive, panicky, twitchy, skittery, mousy, faint hearted, spineless, diffident, guarded, neurotic
    frightened little, cower, tremble, scared (little|boy|girl|cat|and), nervous (nelly|nellie)
    (bolt|hide|flee|vanish|disappear|run|scarper|scatter|go) (when|whenever|if|at|the moment|the second|
      as soon as) ~ (doorbell|knock|${GUEST}|sneeze|noise|sound|someone|anyone)
    (slightest|smallest|tiniest|any|every|sudden|loud) (noise|sound|creak|rustle) ~ (send|make|scare|startle|spook|
      terrify), (afraid|scare|terrify|frighten) of (own)? (tail|reflection|most thing)
    (take|need) ~ to (come out|warm up|trust|feel safe), need a patient, only come out (when|once|after)
    ${GUEST} (think|doubt) ~ (exist|imaginary|cat), (in|into) hiding, lack confidence
    hide from (everyone|people|anyone|everybody|everything), (leap|jump) out of (fur|skin)
    (run|hide) (at|from) (own)? shadow
    (think|convinced|sure) ~ out to get (him|her), (keep|stay) out of sight, nowhere to be (see|find)`
  ),
  topic('strangers', `${GUEST}, new (thing|place|situation)`),

  high(
    'mischief',
    `
    naughty, mischievous, mischief, cheeky, impish, devious, sneaky, wicked, unruly, disobedient, rebellious, rebel
    defiant, destructive, destroyer, chaotic, chaos, mayhem, havoc, shenanigan, misbehave, badly behaved, troublemaker
    trouble !(with|eating|walking|jumping|breathing), rascal, scamp, rogue, scoundrel, imp, gremlin, goblin, menace
    devil, demon, terror, hellion, hooligan, brat, bratty, stinker, prankster, vandal, villain, minx, tinker, monkey
    terrorist, tearaway, criminal, crime, felon, thief, klepto, kleptomaniac, bandit, a handful
    little (shit|monster|sod|bugger|jerk|horror), up to (no good|something), (get|always) into everything
    (destroy|wreck|shred|break) (everything|thing|stuff|house|rule), bad (boy|girl|cat), always (plot|scheme)
    terrorize, yancha, roguish, wayward, incorrigible, diabolical, evil, fiendish, ornery, devilry, devilment
    devilish, rascally, naughtiness, mischief maker, trouble maker, miscreant, ruffian, hoodlum, thug, gangster
    burglar, pickpocket, mastermind, saboteur, wrecker, tyke, toerag, ratbag, nuisance, antics, prank, hijinks
    lawless
    (open|break into|raid|rummage|ransack|get into) (in|through)? (cupboard|cabinet|drawer|bin|trash|garbage|pantry)
    (shred|unroll|unravel|destroy|attack) (toilet|loo|kitchen) (paper|roll)
    chew (through|on)? (cable|cord|wire|charger), steal (sock|thing|stuff|everything|jewelry)
    (know|knowing) ~ (not allow|forbidden|wrong), (ignore|flout|bend) rule
    (childproof|child proof|cat proof|child lock), why we not have nice thing, (cause|make) a mess
    trash the (house|place), (no|zero) (respect for rule|remorse|manner), test (my|our)? (limit|patience)
    nothing is safe $, if it (forbidden|not allow|off limits), (do|does) (exactly)? (what|the opposite) ~ (not|told)
    no means (nothing|yes|go), (look|stare) (me|you) (dead|right|straight)? in the eye
    (not|never) be (trust|left unsupervised), (keep|keeps) (me|us) on toe, (criminal|police) record, repeat offender
    pirate, rule (mean nothing|not apply)`
  ),
  low(
    'mischief',
    `
    (well|best|perfectly|impeccably|beautifully) (behave|mannered), behave, obedient, polite, angelic
    (perfect|total|absolute|complete|an) angel, saint, (perfect|true|proper|total) (gentleman|lady), good as gold
    goody two shoes, (good|perfect|impeccable|excellent|lovely) (manner|behavior), (good|goodest) (boy|girl|cat)
    model (citizen|cat), law abiding, (follow|obey) rule, rule follower, no bother, never (put|set) (paw|foot) wrong
    never do anything (wrong|bad), (no|never any|zero) trouble, trouble free, courteous, mannerly, dutiful, biddable
    virtuous, saintly, blameless, well trained, gentlemanly, ladylike, exemplary, best behavior
    know (and follow)? the rule, (respect|stick to|keep to) (house)? rule
    (never|not) (touch|get into|steal|chew) (anything|thing), (never|not) (once)? (step|put paw) out of line
    (never|not) (need|have) (to)? (scold|tell off), (never|not) (be)? (scold|tell off), little angel, easiest cat
    model (pet|tenant|student|resident|houseguest), mild mannered, demure, prim and proper, decorous`
  ),

  high(
    'appetite',
    `
    greedy, glutton, gluttonous, hungry, ravenous, voracious, insatiable, foodie, gannet, piggy, piglet, pig
    chowhound, starve, hangry, gourmand, beggar, scrounge, overeat
    (food|treat|snack) (motivated|obsessed|driven|oriented|crazy|mad|lover|thief|monster|hound|addict|fiend|focused|
      goblin|gremlin)
    (big|huge|healthy|hearty|enormous|massive|good|great|endless|bottomless|large|monster) (appetite|eater)
    appetite of, bottomless (pit|stomach)
    (eat|devour) (everything|anything|a lot|lots|constantly|nonstop|too much|too fast|all day|all the time)
    eat like (a)? (horse|pig|dog|labrador|champ|vacuum|king|he|she|there|it), out of house and home
    (beg|scream|yell|cry|pester|hunt|look|ask) for (more)? ${FOOD}
    (steal|inhale|wolf|scarf|gobble|hoover|devour|scoff|demolish) (down|up|human)? ${FOOD}
    (never|not) (say no to|miss|skip|refuse|turn down|pass up|resist) ${FOOD}, live (to eat|for ${FOOD})
    anything for ${FOOD}, (love|like) to eat $, always (eat|snack) $, (think|care) (only)? (about|of) food
    (ruled by|think with|led by) (stomach|belly|tummy), (walking stomach|stomach (on|with) leg)
    lick (bowl|plate) clean, never full, never been fed, garbage disposal, motivated by food
    appetite (huge|high|big|enormous|endless), peckish, famished, scrounger, moocher, mooch, gobbler, guzzler, piggish
    porker, oinker, scavenger, chow hound, (hearty|enthusiastic|keen|eager|fast) eater
    (never|not) leave (a)? (crumb|scrap|morsel|bite), (clean|empty|clear|polish off) (bowl|plate|dish)
    (bowl|dish|plate) is (always)? (empty|lick clean)
    (${FOOD}|bowl) (is)? (go|vanish|disappear|empty) in (second|minute|flash)
    (demand|want|expect|campaign for|lobby for|nag for|plead for|whine for|howl for|meow for) (more|extra)? ${FOOD}
    (wait|sit|camp) (by|at|beside) (food)? (bowl|dish|feeder)
    (come running|appear|materialize) ~ (can open|fridge|crinkle|rustle|packet|tin), sell (me|us|soul) for
    eat (whatever|until|all of|twice|for three|the lot), (always|constantly|forever) (eat|beg|after food|want food)
    (help self to|swipe|pinch|nick|snatch) ~ (${FOOD}|plate), counter surf, beg (at|from) table, beg $
    (food|eat) (come first|is (his|her) (life|passion|hobby|priority)), hoover up, love (his|her) grub
    eat the (bowl|plate|dish), (act|behave|cry) (like|as if) (he|she) (starve|never eat|not eat)
    (first|early) (to|at|in line for) (bowl|dinner|breakfast|meal)
    (stomach|belly) (is)? (a)? (clock|bottomless|never full), (lock|hide) (up|away)? (the)? (bread|food|butter)
    (eat|eaten) (me|us) (bankrupt|poor)
    eat like (a)? (wolf|lion|hog|bear|beast|trucker|teenager|gannet|linebacker|lumberjack)`
  ),
  low(
    'appetite',
    `
    picky, fussy, finicky, finnicky, choosy, choosey, pernickety, persnickety
    (picky|fussy|light|small|poor|dainty|selective|slow|delicate|reluctant|difficult) eater, grazer
    food (snob|critic), gourmet, (refined|discerning) palate
    (small|tiny|poor|little|low|no|light|modest|bird like|delicate) appetite, not (much of|have) appetite
    eat like a (bird|sparrow|mouse), (barely|hardly) (eat|touch ${FOOD}), eat (very|so)? little, not eat much
    (pick|peck|nibble) at ${FOOD}, (particular|selective) (about|with) (${FOOD}|what)
    turn (up)? nose (up)? at ~ ${FOOD}, (never|rarely|not) finish, leave (half|most) !(day|time)
    only eat (one|certain|specific|particular|a few|the most|a little), (coax|persuade|bribe|beg) to eat
    sniff ~ walk (away|off), appetite (small|low|tiny|poor), (fussy|picky|choosy|finicky) (about|with|over) ${FOOD}
    fusspot, nibbler, faddy, (sparing|modest|tiny|fickle|indifferent|bad) eater
    (leave|abandon) (half|most of|some)? (${FOOD}|bowl), walk away from (${FOOD}|bowl)
    eat (next to|almost|practically|barely|hardly) (nothing|anything)
    (struggle|battle|hard|fight) to get (him|her) to eat, (need|have) (to be)? (coax|hand fed|hand feed|spoon fed)
    (refuse|reject|snub|turn down|spurn) (most|half|new)? ${FOOD}
    (not|never) (eat|touch) (anything|${FOOD}) (but|except|unless|that)
    (eat|accept) (only|just|exactly) (one|a few|a little), (one|single|specific|certain) (brand|flavor|flavour)
    (go through|try) ~ (brand|flavor|flavour), (bowl|dish) (is|stay)? (always|still|half) full
    (rarely|never|seldom) hungry, sniff (at)? (${FOOD}|bowl) and (leave|walk), same (${FOOD}|flavor|flavour) twice
    graze $, (dainty|meager|meagre|feeble|weak|fickle|minimal|fussy|picky|slight) appetite, half (of)? ${FOOD}
    (throw|thrown) (away|out) ~ ${FOOD}, (${FOOD}|bowl) (sit|go) (untouched|uneaten|stale), uneaten
    (take|last) all day to (eat|finish), (sniff|inspect) ~ (bury|cover) (it|${FOOD}), (just|only) nibble $, abstemious
    skip ${FOOD}`
  ),
  topic(
    'food',
    `
    food, eat $, meal, mealtime, treat $, (about|for|in|by) (treat|snack), snack $, dinner $, dinnertime, grub
    eating time`
  ),

  high(
    'voice',
    `
    talkative, talkitive, chatty, vocal, loud, noisy, mouthy, gobby, yappy, shouty, whiny, opinionated, chatterbox
    talker, yapper, screamer, singer, loudmouth, motormouth, blabbermouth, conversationalist, vocalize, meow, miaow
    yowl, howl, yell, scream, yap, sing, holler, shout, wail, caterwaul, serenade, narrate, yodel, screm, talk, chat
    ${MEOW} (${ALL_THE_TIME}|back|loudly|(at|to|with) ${PERSON}), (never|not) (shut up|stop ${MEOW})
    (lot|lots|plenty|much|something) to say, running commentary, conversation, (big|huge|loud) (voice|mouth)
    set of (lung|pipe), opinion (on|about), last word, answer back, opera, foghorn, announce, garrulous, loquacious
    voluble, vociferous, verbose, gabby, talky, squeaky, raucous, screechy, meowy, yowly, communicative, yowler
    howler, meower, crier, whiner, moaner, shouter, yeller, chatterer, diva voice, screech, shriek, bellow, bleat
    warble, whinge, grumble, mutter, prattle, yammer, gossip, trill, (always|constantly|forever) ${MEOW}
    (have|hold) (long)? (chat|discussion|debate), argue (with|back), tell (me|us) (off|everything)
    (give|deliver) (speech|lecture|sermon), lecture, never a (quiet|silent) moment
    (no|zero) (indoor voice|volume control|mute button), hear (him|her) (from|before|across|down)
    (full|max|top) volume, voice (like|that carry), (loudly|noisily), lot of (noise|opinion), make a racket, chirrup
    (chirp|squeak|beep|mrrp) ${ALL_THE_TIME}, (comment|answer|remark|word) for every
    (say|says) (good morning|hello|goodnight), (always|constantly) (have)? something to (report|tell)
    (ear|ears) never (get)? rest, earplug`
  ),
  low(
    'voice',
    `
    quiet, quite $, silent, mute, voiceless, soft speak, softly speak, taciturn, of few (word|meow)
    (tiny|soft|small|quiet|silent|faint) (voice|meow|mew|squeak), quiet as a mouse
    (never|rarely|hardly|barely|not|seldom|scarcely) (make|utter|say|hear)? (sound|peep|noise|word|squeak)
    (never|rarely|hardly|barely) (hear|heard) ${MEOW}, make no (sound|noise)
    only ${MEOW} (when|if|at|for|once) (hungry)?, noiseless, soundless, wordless, hushed, untalkative, uncommunicative
    tight lipped, quiet (type|sort), (not|never) (much of)? a (meower|talker)
    (barely|hardly|scarcely) (audible|a (squeak|whisper|meow))
    (yet to|never|not) hear (him|her)? (${MEOW}|voice|speak|make a sound), (not|never) know what ~ sound like
    (meow|mew) (is|are) rare, (rare|occasional) (meow|mew|squeak), (day|week|month) without (sound|meow|peep)
    without (make)? (sound|peep), (rarely|seldom|hardly|never|barely) (speak|use voice|open mouth|pipe up)
    no sound come out, in silence, ${MEOW} (maybe|about|only|exactly)? (once|twice|three time) in
    hear (him|her) ${MEOW} (maybe|about|only|exactly)? (once|twice)
    (forget|never know|hardly know|not know) (he|she) (there|around|in the room), tongue tied, reticent, laconic`
  ),
];
