// English idioms, slang and roundabout ways to describe a cat.

import {
  act,
  attitude,
  high,
  low,
  marker,
  shunned,
  type Entry,
} from '../entries';
import { GUEST, OTHER_CATS, PERSON } from './parts';

export const IDIOMS: Entry[] = [
  high(
    'energy',
    `
    ants in pants, battery never (run|die), (run on|powered by) (rocket fuel|espresso|caffeine|battery), caffeinated
    (full|top) throttle, full tilt, pocket rocket, whirling dervish, speed demon, tasmanian devil, pinball, go go go
    never (seem to)? (tire|wear out|run down), (wear|tire) (me|us) out, (play|go) for hours, (play|run) all day
    (ready|up) (to|for) (play|game), bright eyed and bushy tailed, raring to go, busy (bee|boy|girl), crackhead
    no chill, zero chill, (like|still) a kitten $, energy for days`
  ),
  low(
    'energy',
    `
    bone idle, bump on a log, dead to the world, not lift (paw|finger), move (only|once|twice)
    only (move|get up|wake up) (for|to|when), speed of a (glacier|snail|sloth), glacial, slow as, doorstop
    paperweight, (furry|living|glorified|decorative) (cushion|pillow|rug|ornament|throw pillow)
    (permanent|professional|certified|total|fulltime|full time) (loaf|slug|lump), sleeping beauty
    sleep for (england|britain), sleep (life|day) away, allergic to (effort|movement), ^slow, slow and, easygoing
    easy going, zen, lazes, slob, bum $, not (exactly)? an athlete, conserve energy`
  ),
  high(
    'boldness',
    `
    bold as brass, heart of a lion, lionhearted, (not|never) bat an (eye|eyelid)
    take (everything|it all|thing) in (his|her)? stride, cool as a cucumber, not (shy|timid|nervous) bone
    (not|never) (flinch|blink|hide|spook), king of the (hill|castle), swagger, thrill seeker, busybody, nosy parker
    (stare|face) down
    (take on|chase|square up to|boss|fight|attack|ride) (big|neighbor)? (dog|vacuum|hoover|roomba|fox)
    nose (in|into) everything, (check out|inspect|sniff) everything, not know the meaning of fear, no stranger danger
    welcome committee`
  ),
  low(
    'boldness',
    `
    (not|never) say boo to a (goose|mouse), shrinking violet, wallflower, (bag|bundle|ball) of (nerve|anxiety)
    nervous wreck, jump out of skin, jump a mile, (run|head) for the hills, run a mile, make self scarce
    not brave bone, lily livered, worrywart, worrier, anxiety, scaredy pants
    ${GUEST} (never|not|rarely) (see|know|believe)
    (everything|anything) (scare|frighten|terrify|startle|spook) (him|her)
    (doorbell|sneeze|noise|knock) send (him|her), live under (bed|sofa|couch)
    (dive|dart|run|bolt|scurry) (for cover|under (bed|sofa|couch)), ^chicken $`
  ),
  high(
    'mischief',
    `
    agent of chaos, (choose|chose) violence, rap sheet, public enemy, partner in crime, holy terror, wrecking ball
    (trail|path) of destruction, destruction, demolition, bull in a china shop, (raise|raising) (hell|cain)
    hell on (wheel|paw), hellraiser, hell raiser, spawn of satan, satan, anarchist, delinquent, outlaw, pest
    (no|not an) angel, catch red (handed|pawed)
    (where|what|thing) (he|she) (should not|shouldnt|not suppose|not allow), rule (are|is) (suggestion|for other)
    raid (bin|trash|garbage), get up to, naughty list, a pickle, little (tyke|toerag|madam|so and so), trickster
    scallywag, rapscallion`
  ),
  low(
    'mischief',
    `
    (stay|keep) out of (trouble|mischief), keep nose clean, not (naughty|mischievous|bad) bone
    (never|not) (cause|give|make|get (in|into)) (me|us)? (trouble|problem|mischief)
    never (break|broken|destroy|damage|wreck) (anything|thing), (do|does) as (he|she)? (is)? tell, teacher pet
    straight (a student|arrow), play by the rule, mind (manner|p and q), toe the line, choirboy, clean record
    ^angel $, ^(gentleman|gent) $`
  ),
  high(
    'appetite',
    `
    hollow leg, black hole, (furry|living|walking|food|a) (dustbin|vacuum|hoover|trash can) $, (eating|food) machine
    second (breakfast|dinner|helping), (back|ask) for (more|second), way to heart, eyes bigger than
    never meet (meal|snack|food|treat), eat (own)? (body)? weight, eat for (two|england|britain), hungry hippo
    sell ~ for ~ (food|treat|snack|tuna|chicken|ham), food is (life|everything|love language|religion)
    (stomach|belly) (rule|come first), (clean|clear|empty|polish off|finish) ~ (bowl|plate|dish) in
    (eat|finish|steal) ~ (leftover|other food|brother food|sister food|dog food), food on the brain, one track mind
    snacc, chow down, greedy guts, (never|not) stop eat`
  ),
  low(
    'appetite',
    `
    (food|meal|dinner) is (afterthought|chore|battle|negotiation), (take|could take) (food|it) or leave
    take or leave food, hunger strike, rather starve, lick (gravy|jelly|sauce)
    (few|two|three|couple) (bite|mouthful|nibble|kibble), champagne taste, forget to eat, off (his|her) food
    (refuse|reject|snub) ~ (brand|flavor|flavour), hard to (feed|please at), sparrow appetite
    appetite of a (bird|sparrow|mouse)`
  ),
  high(
    'voice',
    `
    gift of (the)? gab, talk ~ (ear|leg) off, talk for (england|britain), chatty cathy, (get|got) a word in
    sound of own voice, never (quiet|silent|lose for word), kiss the blarney, top of (lung|voice), (air raid)? siren
    megaphone, town crier, banshee, wake the dead, natter, gab, babble, jabber, chirpy, squawk, monologue, sass back
    back talk, backchat, (tell|let) ${PERSON} (all about|about|know|exactly)
    make (self|opinion|feeling) (hear|heard|known), voice opinion, neighbor (can)? hear, complain, commentary
    comment on, (answer|reply) (me|when|to)`
  ),
  low(
    'voice',
    `
    church mouse, vow of silence, strong silent, on mute, (never|not|barely|hardly) say (much|anything)
    count ~ (meow|miaow), (meow|miaow) (maybe|about|only)? (once|twice) a (year|month|week), forget ~ (voice|can meow)
    keep (thought|opinion) to self, cat get tongue, seen and not heard, whisper, mime`
  ),
  high(
    'affection',
    `
    join at the hip, like (glue|velcro|a limpet|a puppy|a dog $), limpet, barnacle, koala, stage (5|five) clinger
    clinger, (no|zero) (concept|sense|idea) of personal space
    (not|never) (believe in|understand|respect|heard of) personal space, heart of gold, love language, sweetheart
    mush, smooch, snugglepuss, puppy cat, melt (in|into) (arm|lap), (any|every|nearest) (available)? lap
    never (far from|more than ~ from) (me|us|side), (wait|meet|greet) (for)? (me|us) (at|by) door
    rub against (leg|me|ankle), rubs against (leg|me|ankle), (not|never) let me out of sight, bathroom (alone|with me)
    (drape|wrap) self, shower ${PERSON} with`
  ),
  low(
    'affection',
    `
    cold fish, (not|never) give ${PERSON} time of day, too cool for
    (we|i|human|people) (are|am) (just|merely|only)? (staff|servant|help|can opener|furniture)
    (more|like) a (roommate|lodger|flatmate|tenant), from (afar|distance), touch me not, not touchy feely, hard to get
    emotionally unavailable, (not|never) come when call, unbothered by ${PERSON}, self (sufficient|contained|reliant)
    own (cat|woman|man) $, hermit, recluse, take or leave ${PERSON}`
  ),
  high(
    'catSociability',
    `
    the more the merrier, thick as thieves, two peas in a pod, house on fire, never meet a cat
    (foster|surrogate) (dad|mom|uncle|auntie), uncle to, ${OTHER_CATS} (is|are) (best)? (friend|bud|buddy|pal)`
  ),
  low(
    'catSociability',
    `
    cat and dog, at (each other throat|loggerheads), beef with ${OTHER_CATS}
    (no|not) (room|time|patience) for ${OTHER_CATS}, (home|house) (without|with no) ${OTHER_CATS}, only child`
  ),
  act(
    'pushing',
    `
    gravity (still)? work, isaac newton, (enemy|sworn enemy) of (cup|glass|mug|pen)
    (thing|stuff|pen|cup|mug|glass) ~ (get|go|are) (knock|push|swat|fly), (table|counter|shelf) (clearer|sweeper)
    over the edge`
  ),
  act(
    'zoomies',
    `
    wall of death, bat out of hell, tail (is)? on fire, nyoom, the (crazies|rips|scoots)
    (herd|stampede) of (elephant|horse|buffalo), (victory|hot) (lap|laps), run laps, formula (1|one), race car
    drag race, (hall|hallway) (race|dash)`
  ),
  act(
    'kneading',
    `
    (work|knead|prove) dough, biscuit (on|all|every|at|in|for), (muffin|bread) (maker|making), pastry chef, milk tread
    pummel`
  ),
  act(
    'grooming',
    `
    spa (day|session|routine), beauty (routine|regime), not a hair out of place, ablution, neat freak, clean freak
    fastidious, overgroom, lick ~ bald`
  ),
  act(
    'toy',
    `
    (bunny|rabbit) kick (toy|catnip|kicker|stuffed|plush), wrestle (with)? (toy|catnip|kicker|stuffed|plush)
    (bat|chase|her|his|plastic|coil) spring, pipe cleaner, (da|the) bird toy`
  ),
  shunned(
    'plant',
    'leave ~ (plant|houseplant|flower|fern|greenery|orchid|herb|succulent) (well)? alone'
  ),
  shunned(
    'pushing',
    `
    (leave|left) ~ (table|shelf|desk|counter|ornament) alone, (ornament|mug|glass|vase) are safe
    nothing ~ (knock|push) (off|over)`
  ),
  attitude(
    'like',
    'ahead',
    `
    (not|never|impossible to|good luck) (drag|pry|prise|peel|tear|keep|get|pull|shift|lure) (him|her|
      self) (away)? (off|from|out of), (married|welded|wedded|magnetically drawn) to, gravitate (to|toward)
    beeline for, go (gaga|ape|feral|weak) (for|over), melt (for|at|under), head over heels, smitten with, in love with
    hooked on, never far from, nothing (beat|better than), (not|never) (walk|go) past, (not|never) say no to
    (king|queen|lord|ruler|owner) of, stan, simp for, own the, (sell|do anything) ~ for, (not|never) complete without
    (not|never) sleep without`
  ),
  attitude(
    'dislike',
    'ahead',
    `
    not give (hoot|toss|damn|fig|monkey|crap|two hoots) about, (give|gave) up on, (go|gone) off, over the whole
    (is|was) over, no truck with, draw the line at, (swear|sworn) off, (sworn|mortal) enemy of, vendetta against
    beef with, not be (pay|paid|bribe|tempt) (to|by|with)?, walk (straight|right) past, no fan of, (never|not) take to
    turn back on, unmoved by, immune to, oblivious to, not see the point`
  ),
  attitude(
    'dislike',
    'behind',
    `
    like the plague, barge pole, bargepole, ten foot pole, (is|was|were|are) (lava|acid|poison), over dead body
    (might|may) as well (not|be invisible), (is|are) (dead|invisible) to, (is|are) for (peasant|dog|kitten|other)
    lost on, wasted on, cold shoulder, (get|is|are|was|go) (ignore|snub|shun) $, (clothes|coat) (rack|horse|hanger)
    (pristine|mint) condition, (purely|just)? decorative, (is|are) (crime|insult|war crime|betrayal)
    (ew|eww|yuck|ick)`
  ),
  marker(
    'unrelated',
    `
    like water off, (hot|deep) water $, fish out of water, on the ball, have a ball, no string, window (of|shopping)
    bed of rose, (up|barking up) the wrong tree, under the sun $, sun (set|rise) on, soap box, box (office|set)
    (dog|cat) biscuit, feather (duster)? tail, light as a feather`
  ),
  marker('filler', 'no >(~(survive|escape|is safe|stand a chance|last long))'),
];
