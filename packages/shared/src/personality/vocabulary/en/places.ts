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
    carton, package, parcel, paper bag, crate
    no box ~ (safe|small|unexplored)`
  ),
  act('box', 'if (i|it|he|she) fit (i|it|he|she)? sit, ^(i|he|she) sit $'),
  thing(
    'tree',
    `
    tree, cat (tree|tower|condo|shelf|walk), tower, climbing (frame|tower|wall), catwalk, height, high (up|ground), up high, altitude, climber, mountaineer
    (high|tall|top|elevated|lofty|upper) (place|spot|perch|shelf|point|surface|furniture|thing|platform|level|ledge|tier), wall shelf, vantage point, vertical space
    (top of|atop|up on|above) (kitchen)? ${TALL}, (anywhere|somewhere|anything) (high|tall), ceiling, (his|her) perch`
  ),
  act(
    'tree',
    `
    climb !(in|into|on my|onto my|on me|inside|under|all over), (climb|scale) ~ (${TALL}|curtain|drape)
    (${REST}|jump|leap|hop|get) (up)? (on|onto) (kitchen)? ${TALL}, from (above|on high), look down on, high the better`
  ),
  shunned(
    'tree',
    '(stay|keep) (on|to|close to) (ground|floor), (paw|foot) (firmly)? on (ground|floor), (ground|floor) dweller, never leave (ground|floor)'
  ),
  thing(
    'bed',
    `
    bed, (cat|donut|pet|igloo|cave|fluffy|soft|plush) bed, basket, blanket, blankie, blanky, duvet, comforter, quilt, pillow, cushion
    bedding, hammock, cat cave, igloo, fleece, under (cover|sheet), (soft|cozy) (spot|place|thing|nest)`
  ),
  thing(
    'window',
    `
    window, windowsill, windowsil, sill, window (sill|ledge|seat|perch|hammock|bed), (through|at|against) the glass, (glass|patio|screen|sliding) door
    (cat|bird) tv, birdwatch, birdwatcher, bird feeder, neighborhood watch, curtain twitcher`
  ),
  act(
    'window',
    `
    (watch|stare at|spy on|monitor|observe|survey|supervise|eye on|look at|judge) ${OUTDOOR_SIGHT}, (bird|people|squirrel) (watch|watcher)
    (look|stare|gaze|peer) (out|outside), (chatter|chirp|chitter|cackle|ekek|ekekek|click|yell|talk) (at|to) ${OUTDOOR_SIGHT}`
  ),
  thing(
    'sun',
    `
    sun, sunshine, sunlight, sunbeam, sunray, sunspot, sunlit, sunroom, suntrap, sunbather, sun (beam|spot|patch|puddle|worshipper), solar (power|panel|charge)
    sunny !(disposition|personality|nature|temperament|boy|girl|is|was|love|like|hate|and|$), (patch|square|ray|beam|pool|shaft) of light`
  ),
  act(
    'sun',
    'sunbathe, sunbath, sun bathe, sunbake, bask, sunning, (catch|soak up) ray, work on tan, photosynthesize'
  ),
  thing(
    'heater',
    `
    heater, heeter, radiator, radiater, fireplace, fire, fireside, hearth, stove, woodstove, furnace, boiler, aga, heating, heat, warmth, airing cupboard, kotatsu
    (heat|heating|heated|electric|warming|thermal) (pad|mat|blanket|bed|cat bed|vent|lamp|floor|throw|source|register), (wood|log) burner, hot water bottle, (floor|air) vent
    (warm|hot|toasty) (spot|place|thing|surface|laptop|laundry|air|vent|pipe|router|dryer|tile), (anything|anywhere|somewhere|whatever) warm, heat (seeker|seeking)
    on (top of)? (router|modem|cable box|dryer)`
  ),
  thing(
    'sofa',
    'sofa, couch, coutch, settee, loveseat, love seat, armchair, recliner, futon, sectional, divan, chesterfield, (sofa|couch) (cushion|bed|pillow)'
  ),
  thing(
    'toy',
    `
    toy, plaything, wand, feather, teaser, laser, lazer, red dot, ball, yarn, string, ribbon, shoelace, mouse, mousie, kicker, plushie, pom pom
    catnip (mouse|toy|fish|banana|kicker|pillow), stuffed (animal|mouse|fish), fishing (rod|pole), hair (tie|band|elastic), bottle (cap|top), rubber band, puzzle feeder`
  ),
  act('toy', 'fetch, play fetch, retrieve, bring (it|them) back'),
  thing(
    'scratcher',
    `
    scratcher, scratchpost, scratchpad, sisal, (scratch|scratchy|scrach|scatch|claw|sisal|rope) (post|pad|board|pole|mat|box|tree|ramp|barrel|lounge)
    cardboard (scratcher|scratch pad|scratch board|lounger), (his|her|the) post`
  ),
  act('scratcher', '(sharpen|file|hone|strop|work|do) (claw|nail), scratch $'),
  thing(
    'water',
    `
    (running|dripping|flowing|moving|tap|bath) water, faucet, fountain, (the|a|running|dripping|kitchen|bathroom|from) tap, sink !(teeth|claw|into), bathtub, tub, shower, bath, bathtime, puddle, hose, sprinkler
    water (baby|fountain|cat)`
  ),
  act(
    'water',
    `
    splash, swim, paddle, wet, (being|get) bathe, (paw|play|dip|dunk|bat|slap|stick|put|scoop) ~ water (bowl|dish|glass)?, (tip|spill) (over)? water (bowl|dish)`
  ),
  hint('water', 'water, tap $'),
  shunned('water', 'hydrophobic, aquaphobic'),
  thing(
    'plant',
    `
    plant, houseplant, grass, cat grass, catgrass, wheatgrass, catnip, catmint, fern, flower, flowerpot, bouquet, foliage, greenery, leaf, (the|on|my|eat|chew) leave
    succulent, cactus, monstera, pothos, orchid, ficus, herb, basil, tulip, planter, (plant|flower) pot, soil, (spider|house|potted|pot) plant, gardener
    no (plant|houseplant|flower) ~ (safe|survive), (plant|houseplant) (not|never) (safe|survive|stand a chance), (not|never) leave (plant|houseplant|flower) alone`
  ),
  shunned(
    'plant',
    'leave (plant|houseplant|flower) alone, (plant|houseplant|flower) are safe'
  ),
];
