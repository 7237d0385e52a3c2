// English words for the places and things in a cat's room.

import { act, hint, shunned, thing, type Entry } from '../entries';
import { REST } from './parts';

const TALL = `(fridge|refrigerator|freezer|wardrobe|cupboard|cabinet|bookshelf|
  bookcase|book shelf|shelf|closet|dresser|armoire|door|rafter|roof|mantel|curtain rod)`;
const OUTDOOR_SIGHT = `(bird|birdie|birb|squirrel|pigeon|sparrow|traffic|street|car|
  neighbor|neighborhood|passersby|passers by|world|rain|garden|yard|outside|outdoors)`;

export const PLACES: Entry[] = [
  thing(
    'box',
    `
    box, (cardboard|amazon|shoe|delivery|shipping|moving|empty|pizza|packing) box, shoebox, cardboard, carboard
    carton, package, parcel, paper bag, crate, no box ~ (safe|small|unexplored), packaging
    cardboard (castle|house|fort|anything), (cereal|banana|wine|storage|gift) box, amazon (delivery|parcel|package)
    (any|every|empty) container`
  ),
  act('box', 'if (i|it|he|she) fit (i|it|he|she)? sit, ^(i|he|she) sit $'),
  thing(
    'tree',
    `
    tree, cat (tree|tower|condo|shelf|walk), tower, climbing (frame|tower|wall), catwalk, height, high (up|ground)
    up high, altitude, climber, mountaineer
    (high|tall|top|elevated|lofty|upper) (place|spot|perch|shelf|point|surface|furniture|thing|platform|level|ledge|
      tier), wall shelf, vantage point, vertical space, (top of|atop|up on|above) (kitchen)? ${TALL}
    (anywhere|somewhere|anything) (high|tall), ceiling, (his|her) perch
    (cat|activity|play) (gym|center|centre|castle), climbing (post|pole|shelf)
    (high|tall|top) (bookcase|bookshelf|cupboard|cabinet|wardrobe|bunk|step|branch|seat), lookout, crow nest, summit
    aloft, overhead, rafter, (up|near|by) the ceiling, top of (the)? (curtain|stair|ladder|thing|everything), ladder
    off the ground, (tree|high) dweller, elevation, ${TALL} top, curtain (pole|rail|rod), pelmet, roost
    (wardrobe|cupboard|fridge) top`
  ),
  act(
    'tree',
    `
    climb !(in|into|on my|onto my|on me|inside|under|all over), (climb|scale) ~ (${TALL}|curtain|drape)
    (${REST}|jump|leap|hop|get) (up)? (on|onto) (kitchen)? ${TALL}, from (above|on high), look down on, high the better`
  ),
  shunned(
    'tree',
    `
    (stay|keep) (on|to|close to) (ground|floor), (paw|foot) (firmly)? on (ground|floor), (ground|floor) dweller
    never leave (ground|floor), (never|not) (go|get|venture) (high|above|up high)
    (strictly|prefer|stay at|stay on) ground (level|floor), vertigo, no head for height, (ground|floor) (level)? cat`
  ),
  thing(
    'bed',
    `
    bed, (cat|donut|pet|igloo|cave|fluffy|soft|plush) bed, basket, blanket, blankie, blanky, duvet, comforter, quilt
    pillow, cushion, bedding, hammock, cat cave, igloo, fleece, under (cover|sheet)
    (soft|cozy) (spot|place|thing|nest), (sleeping|snuggle) (bag|sack|pod|mat|pad), nest, cubby, bolster, sheepskin
    eiderdown, doona, bedspread, the covers, mattress, (cat|felt|wool) (pod|nest|house|hut|tent), (donut|doughnut)
    bean bag, beanbag, (fleece|wool|fluffy|soft) throw`
  ),
  thing(
    'window',
    `
    window, windowsill, windowsil, sill, window (sill|ledge|seat|perch|hammock|bed), (through|at|against) the glass
    (glass|patio|screen|sliding) door, (cat|bird) tv, birdwatch, birdwatcher, bird feeder, neighborhood watch
    curtain twitcher, (bay|kitchen|front|bedroom) window, windowpane, pane
    (behind|through|between) (the)? (blind|net curtain), french door
    (nose|face) (press)? (to|on|against) (the)? glass, the view`
  ),
  act(
    'window',
    `
    (watch|stare at|spy on|monitor|observe|survey|supervise|eye on|look at|judge) ${OUTDOOR_SIGHT}
    (bird|people|squirrel) (watch|watcher), (look|stare|gaze|peer) (out|outside)
    (chatter|chirp|chitter|cackle|ekek|ekekek|click|yell|talk) (at|to) ${OUTDOOR_SIGHT}
    (keep)? (watch|tabs|lookout|vigil|guard) (over|on) ${OUTDOOR_SIGHT}
    (gaze|peer|glare|stare|gawk) (at|down at|over) ${OUTDOOR_SIGHT}
    (track|count|eye|ogle|stalk) (bird|pigeon|squirrel|car), watch (people|everyone|life|thing) (go|pass|walk|come)
    comings and goings`
  ),
  thing(
    'sun',
    `
    sun, sunshine, sunlight, sunbeam, sunray, sunspot, sunlit, sunroom, suntrap, sunbather
    sun (beam|spot|patch|puddle|worshipper), solar (power|panel|charge)
    sunny !(disposition|personality|nature|temperament|boy|girl|is|was|love|like|hate|and|$)
    (patch|square|ray|beam|pool|shaft) of light, (warm|bright|golden) (patch|square|stripe|strip) (of (light|sun))?
    (strip|stripe|sliver|slice|spot|puddle) of (light|sun|sunlight|sunshine), (morning|afternoon) light, the rays
    sun (lover|seeker|trap|bath), sunny (patch|spot|corner|place)
    no (sunbeam|sunny spot|patch of sun) go (unused|waste)`
  ),
  act(
    'sun',
    `
    sunbathe, sunbath, sun bathe, sunbake, bask, sunning, (catch|soak up) ray, work on tan, photosynthesize
    (bake|roast|toast|cook|fry|melt) (self)? in (the)? sun, suns self, tanning, suntan`
  ),
  thing(
    'heater',
    `
    heater, heeter, radiator, radiater, fireplace, fire, fireside, hearth, stove, woodstove, furnace, boiler, aga
    heating, heat, warmth, airing cupboard, kotatsu
    (heat|heating|heated|electric|warming|thermal) (pad|mat|blanket|bed|cat bed|vent|lamp|floor|throw|source|register)
    (wood|log) burner, hot water bottle, (floor|air) vent
    (warm|hot|toasty) (spot|place|thing|surface|laptop|laundry|air|vent|pipe|router|dryer|tile)
    (anything|anywhere|somewhere|whatever) warm, heat (seeker|seeking), on (top of)? (router|modem|cable box|dryer)
    (space|fan|oil|storage|electric|gas) (heater|fire), underfloor (heating)?
    (warm|heated) (floor|pad|mat|blanket|towel rail|oven|bathroom tile), hot (air|pipe), heat (pump|register)
    towel (rail|warmer), (warm|hot) ~ in the house, anything (that)? (give off|produce) heat, ember, chimney, rad`
  ),
  thing(
    'sofa',
    `
    sofa, couch, coutch, settee, loveseat, love seat, armchair, recliner, futon, sectional, divan, chesterfield
    (sofa|couch) (cushion|bed|pillow), davenport, chaise, ottoman, (easy|arm|comfy) chair, armrest
    (back|arm) of (the)? (sofa|couch|settee), lounge suite, (cushion|corner|end|side) of (sofa|couch|settee)`
  ),
  thing(
    'toy',
    `
    toy, plaything, wand, feather, teaser, laser, lazer, red dot, ball, yarn, string, ribbon, shoelace, mouse, mousie
    kicker, plushie, pom pom, catnip (mouse|toy|fish|banana|kicker|pillow), stuffed (animal|mouse|fish)
    fishing (rod|pole), hair (tie|band|elastic), bottle (cap|top), rubber band, puzzle feeder
    (plush|stuffed|felt|knitted|squeaky|crinkle|crinkly|toy|rubber|fake|wind up|clockwork|catnip) (carrot|fish|bird|
      rat|mouse|banana|bear|rabbit|bunny|frog|shrimp|snake|spider|duck|worm|ball|thing), plush $, teddy, stuffie
    stuffy, pompom, (ping pong|foil|paper|jingle|bouncy) ball, (crumple|scrunch|ball) (up)? (paper|receipt|foil)
    cat dancer, flirt pole, dangler, dangly, (anything|thing) (that)? (dangle|jingle|roll|crinkle|rattle)
    twist tie, cork, straw, wool, lure, q tip, ball track`
  ),
  act('toy', 'fetch, play fetch, retrieve, bring (it|them) back'),
  thing(
    'scratcher',
    `
    scratcher, scratchpost, scratchpad, sisal
    (scratch|scratchy|scrach|scatch|claw|sisal|rope) (post|pad|board|pole|mat|box|tree|ramp|barrel|lounge)
    cardboard (scratcher|scratch pad|scratch board|lounger), (his|her|the) post
    scratching (thing|tower|column|block|surface|panel|log), (cardboard|carpet|carpeted|jute) (post|pad|ramp)
    corrugated (cardboard)?, (rope|sisal) (column|pillar)`
  ),
  act(
    'scratcher',
    `
    (sharpen|file|hone|strop|work|do) (claw|nail), scratch $, (give|get) ~ (claw|nail) ~ (workout|good)
    (keep|get) (claw|nail) sharp, claw (sharpen|maintenance), (sink|dig) claw into (post|sisal), manicure`
  ),
  thing(
    'water',
    `
    (running|dripping|flowing|moving|tap|bath) water, faucet, fountain
    (the|a|running|dripping|kitchen|bathroom|from) tap, sink !(teeth|claw|into), bathtub, tub, shower, bath, bathtime
    puddle, hose, sprinkler, water (baby|fountain|cat), basin, washbasin, bidet, toilet (water|bowl|flush), fish tank
    pond, watering can, drip, trickle, spigot, water (play|sport|park|feature), ^tap $, tap >(/|+)`
  ),
  act(
    'water',
    `
    splash, swim, paddle !(on|my|the blanket|his|her), wet, (being|get) bathe
    (paw|play|dip|dunk|bat|slap|stick|put|scoop) ~ water (bowl|dish|glass)?, (tip|spill) (over)? water (bowl|dish)
    (take to|play (in|with)|fish in|dabble in|wade in|stand in) water (like a duck)?
    (flood|soak) (kitchen|floor|bathroom), (get)? (soak|drench) $, wade, (paw|foot) in (my)? (glass|water)
    join (me|us) in (shower|bath)`
  ),
  hint('water', 'water, tap $'),
  shunned('water', 'hydrophobic, aquaphobic'),
  thing(
    'plant',
    `
    plant, houseplant, grass, cat grass, catgrass, wheatgrass, catnip, catmint, ferns
    (the|my|our|a|boston) (fern|basil|ivy|palm|rose|lily|mint|aloe), flower, flowerpot, bouquet, foliage, greenery
    leaf, (the|on|my|eat|chew) leave, succulent, cactus, monstera, pothos, orchid, ficus, herb, tulip, planter
    (plant|flower) pot, soil, (spider|house|potted|pot) plant, (little|keen|amateur) gardener
    no (plant|houseplant|flower) ~ (safe|survive), (plant|houseplant) (not|never) (safe|survive|stand a chance)
    (not|never) leave (plant|houseplant|flower) alone, (oat|barley|wheat|lemon) grass, seedling, sprout, shrub, bonsai
    bamboo, frond, petal, yucca, philodendron, geranium, dracaena, calathea, vegetation, window box
    (anything|everything) (green|leafy), salad bar, potting (mix|soil)
    (chew|nibble|eat|munch) (on)? (fern|basil|palm|green), dig (in|up) (the)? pot, botanist`
  ),
  shunned(
    'plant',
    'leave (plant|houseplant|flower) alone, (plant|houseplant|flower) are safe'
  ),
];
