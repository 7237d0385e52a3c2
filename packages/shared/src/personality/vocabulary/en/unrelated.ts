// English phrases that say nothing the room can show. They hide the keyword
// inside them, and catch a "likes" or "hates" that is meant for them.

import { marker, type Entry } from '../entries';

export const UNRELATED: Entry[] = [
  marker(
    'unrelated',
    `
    litter (box|tray|pan)?, litterbox, (sand|voice|lunch|mail|tissue) box, outside the box, tick box
    (whole|total|small|tiny) package, carrier, cage, collar, harness, leash, car, travel, vacuum, hoover, hair dryer
    hairdryer, thunder, thunderstorm, storm, firework, doorbell, (loud|sudden) (noise|sound|bang|music|purr), noise
    vet, medicine, pill, (nail|claw) (trim|clip), brush teeth, dog, puppy, kid, child, toddler, men, bug, fly $
    spider, moth, cucumber, other pets, tuna, chicken, salmon, fish, cheese, milk
    (wet|dry|human|people|canned|cat) food, wet nose
    (scratch|claw|shred|destroy|ruin|wreck) (up|at)? (sofa|couch|settee|armchair|furniture|carpet|rug|curtain|wall)
    (use|prefer) (sofa|couch) instead, (under|underneath|beneath|behind) (bed|sofa|couch), out of bed, go to bed
    (laundry|washing) basket, keyboard, laptop, tv, floor, rug, carpet, sock, shoe, mirror, plastic, the cold, snow
    drink (lot of|plenty of|enough)? water $, (fur|hair|fluff) ball, ball of (fluff|fur|love|floof)
    (in|into|like) (a)? (tight|tiny)? ball, (ray|ball) of sunshine, (my|our) sunshine, plant self, face plant
    family tree, in heat, on fire, push (my|our)? (button|luck|boundary|limit), push (door|me|hand) (open|away)
    show off, quiet (home|house|place|spot|corner|room|life|household), calm (home|house|household|environment)
    groom (me|my|us), brush (against|past|off), stroke of, have a stroke, rubs (against|on|up|his|her)
    (i|we) (talk|sing|yell|shout|shower), good (morning|night), night and day, boxing day, christmas morning
    sun (cream|screen), high (five|maintenance|pitch), fire (alarm|station|escape), post (office|man)
    flower (girl|name), garden, water (the|my) plant, sunny side
    (bag|backpack|suitcase|drawer|laundry|sweater|newspaper), (sun|window) (is)? (not|never) (reach|open)
    fire (engine|truck), tap (me|my|on), bed (hair|head), string (bean|cheese), feather (soft|light), tower over
    sink or swim, shower of, mouse (pad|mat), computer mouse, heat wave, heatwave, summer heat, hot weather
    cold (weather|day), christmas tree, tree (trunk|frog), washing up, shade, pats (the|at)
    (purr|snore|crunch|eat) (loudly|noisily), (loud|noisy) (purrer|snorer|eater), other animal, light sleeper`
  ),
  marker('name', 'named, name is, (we|i) call (him|her)'),
];
