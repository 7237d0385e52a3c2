// English times of day, and words for being up and about.

import { activeTime, marker, time, type Entry } from '../entries';

const SMALL_HOURS = '(1|2|3|4|12|one|two|three|four)';

export const TIMES: Entry[] = [
  time(
    ['morning'],
    `
    morning, mornin, (before|after|until)? (dawn|sunrise), sunup, daybreak, first (light|thing)
    (5|6|7|8|9|10|five|six|seven) am, (before|at|after) breakfast, sun (come up|rise|is up), before (my|the) alarm
    bright and early, cockcrow, crack of dawn, break of day, (5|6|7|8|five|six|seven) (oclock)? in the morning
    (when|as soon as|moment|before) (i|we) (wake|get) up, with the (bird|lark), dawn chorus, breakfast time, sun up
    alarm go off, get light`
  ),
  time(
    ['day'],
    `
    daytime, day time, (during|in|through|throughout) the day, by day, daylight, afternoon, midday, mid day, noon
    lunchtime, (at|after|around) lunch, middle of the day, (12|1|2|3|4) pm, 11 am
    (while|when) (i|we) (am)? (at)? work, (working|office|business|daylight) hours, broad daylight, high noon
    (1|2|3|4|one|two|three|four) in the afternoon`
  ),
  time(
    ['evening'],
    `
    evening, (before|after|until)? (dusk|sunset|sundown), twilight, nightfall, teatime
    (after|before|around) (dinner|supper|tea|work), (5|6|7|8|five|six|seven|eight) pm, sun (go down|set)
    get home from work, golden hour, (at|around) (dinner|supper|tea) (time)?, suppertime, (at|around) dinnertime
    gloaming, (light|day) (fade|end), end of the day, (as|when) it get dark, (when|once|after) (i|we) (get|come) home
    early evening`
  ),
  time(
    ['night'],
    `
    night, nightly, nighttime, (after|until|before)? midnight, overnight, after dark, bedtime, (small|wee) hours
    witching hour, lights (go)? (out|off), ${SMALL_HOURS} (am|in the morning), (9|10|11|nine|ten|eleven) pm
    before bed, (we|i|everyone) go to (bed|sleep)
    (while|when|once) (we|i|everyone|house) (else)? (trying)? (sleep|asleep), dead of night, middle of the night
    (when|once|after) (the)? (house|household) (go|is|fall) (quiet|dark|asleep), after hours, early hours
    ungodly hour, (i|we) (am)? (in bed|turn in|try to sleep), in the dark`
  ),
  activeTime(
    ['night'],
    'nocturnal, night (owl|shift|cat|creature), creature of the night, up all night, up at night'
  ),
  activeTime(
    ['morning'],
    `
    early (bird|riser), morning (person|cat), up (with the sun|at dawn|early|at the crack of dawn)
    wake (me|us)? (up)? early`
  ),
  activeTime(['morning', 'evening'], 'crepuscular'),
  activeTime(['day'], 'diurnal'),
  marker(
    'awake',
    `
    awake, wake, (is|was|get|stay) up, keep (me|us) up, up and about, come (alive|to life|out), perk up, liveliest
    busiest, busy, prowl, patrol, roam, hunt, party, wander, go (wild|crazy|nuts|mad|bonkers|berserk|feral), energy
    pounce, playtime, run, alarm clock, venture out, spring (to life|into action), (switch|turn|power) on, rev up
    (get|gets) going, second wind, peak, prime time, showtime, show time, action, full swing, rampage, riot, ruckus
    racket, frolic, romp, cavort, bounce, alert, most alive, raring, madness, kick off, game, on duty
    up and (at (it|them|em)|run|active)`
  ),
];
