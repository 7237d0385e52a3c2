// English times of day, and words for being up and about.

import { activeTime, marker, time, type Entry } from '../entries';

const SMALL_HOURS = '(1|2|3|4|12|one|two|three|four)';

export const TIMES: Entry[] = [
  time(
    ['morning'],
    `
    morning, mornin, (before|after|until)? (dawn|sunrise), sunup, daybreak, first (light|thing), (5|6|7|8|9|10|five|six|seven) am
    (before|at|after) breakfast, sun (come up|rise|is up), before (my|the) alarm, bright and early`
  ),
  time(
    ['day'],
    `
    daytime, day time, (during|in|through|throughout) the day, by day, daylight, afternoon, midday, mid day, noon
    lunchtime, (at|after|around) lunch, middle of the day, (12|1|2|3|4) pm, 11 am`
  ),
  time(
    ['evening'],
    `
    evening, (before|after|until)? (dusk|sunset|sundown), twilight, nightfall, teatime, (after|before|around) (dinner|supper|tea|work)
    (5|6|7|8|five|six|seven|eight) pm, sun (go down|set), get home from work, golden hour`
  ),
  time(
    ['night'],
    `
    night, nightly, nighttime, (after|until|before)? midnight, overnight, after dark, bedtime, (small|wee) hours, witching hour, lights (go)? (out|off)
    ${SMALL_HOURS} (am|in the morning), (9|10|11|nine|ten|eleven) pm, before bed, (we|i|everyone) go to bed
    (while|when|once) (we|i|everyone|house) (else)? (trying)? (sleep|asleep)`
  ),
  activeTime(
    ['night'],
    'nocturnal, night (owl|shift|cat|creature), creature of the night, up all night, up at night'
  ),
  activeTime(
    ['morning'],
    'early (bird|riser), morning (person|cat), up (with the sun|at dawn|early|at the crack of dawn), wake (me|us)? (up)? early'
  ),
  activeTime(['morning', 'evening'], 'crepuscular'),
  activeTime(['day'], 'diurnal'),
  marker(
    'awake',
    `
    awake, wake, (is|was|get|stay) up, keep (me|us) up, up and about, come (alive|to life|out), perk up, liveliest, busiest, busy
    prowl, patrol, roam, hunt, party, wander, go (wild|crazy|nuts|mad|bonkers|berserk|feral), energy, pounce, playtime, run, alarm clock`
  ),
];
