// English words of liking, disliking, fearing and plain using.

import { attitude, playing, sleeping, type Entry } from '../entries';

export const ATTITUDES: Entry[] = [
  attitude(
    'like',
    'ahead',
    `
    love, like, adore, enjoy, prefer, favor, relish, crave, worship, appreciate, want, demand, beg for, ask for, insist on, seek
    fond of, keen on, fan of, partial to, (is|was|really|very|super|big|so) into, big on, all about, sucker for, live for, drawn to, care (for|about)
    (obsess|fascinate|mesmerize|enthrall|besotted|infatuate) (with|by)?, addict, (crazy|mad|nuts|wild|bonkers|bananas) (about|for|over), interest in
    not resist, not get enough, never (tire|tired) of, never (say no to|pass up|turn down|miss), not (live|do) without, not (stay|keep) (away from|out of|off)
    weakness for, soft spot for, thing for, passion for, hobby, favorite, tolerate, allow, accept, let (me|us|you|anyone|people), bother with
    (love|like) nothing (more|better) than, welcome, dare, never meet
    (not|never|rarely|hardly|refuse to) (leave|budge from|move from|move off|come out of|get off|get out of|come down from), glue to`
  ),
  attitude(
    'like',
    'behind',
    `
    (is|are) (his|her) (favorite|thing|jam|life|happy place|throne|kingdom|domain|obsession|passion|spot|weakness), (is|are) (life|the best|heaven)
    lover, enthusiast, fanatic, junkie, fiend, connoisseur, aficionado, yes, yep, hog $, (he|she) not (like|love) $`
  ),
  attitude(
    'dislike',
    'ahead',
    `
    hate, h8, dislike, detest, despise, loathe, abhor, resent, avoid, ignore, shun, snub, refuse, reject, disdain, scorn, boycott, dodge, resist
    not (stand|bear|abide), (no|zero|little|lose) (interest|use|time|patience|love) (in|for)?, (uninterested|disinterested) (in)?, indifferent (to)?, unimpressed (by|with)?
    not into, not care less (about)?, bored (by|of|with), (steer|stay|keep) (well|far)? (clear|away) (of|from)?, (stay|keep) (out of|off), (shy|run|walk|back|duck|squirm|pull|move|flinch) away (from|when|if)
    (run|flee|hide) from, turn (up)? nose (up)? (at)?, (want)? nothing to do with, object to, averse to, aversion to, allergic to, offended by, pet peeve
    rather than, instead of, (outgrew|outgrown), (grew|grown) out of, not (be)? catch dead, no (thanks|thank you) to, anti, not be bothered (with|by)?
    than (use|touch|go), (run|bolt|flee|panic|vanish) (when|if|at)`
  ),
  attitude(
    'dislike',
    'behind',
    `
    not (his|her) (thing|style|scene|favorite|cup of tea|jam), not for (him|her), (is|are) (enemy|nemesis|mortal enemy|worst|evil|beneath|overrated|boring|torture|off limits)
    (gather|collect) dust, untouched, unused, waste of money, wide berth, no go, no no, hard (no|pass), nope, nah, no (thanks|thank you|way|chance), no $, never $, not so much, meh
    (bore|annoy|offend) (him|her), leave (him|her) cold, not (interest|impress) (him|her), do nothing for, hold no (interest|appeal), still (look)? (brand)? new, forget it, absolutely not`
  ),
  attitude(
    'fear',
    'ahead',
    `
    afraid, fear, (scare|terrify|frighten|petrify|spook|startle|intimidate|freak out) (of|by)
    (wary|suspicious|nervous|fearful|leery|distrustful|unsure) of, not trust, distrust, phobia of`
  ),
  attitude(
    'fear',
    'behind',
    '(scare|terrify|frighten|spook|freak) (him|her), phobia'
  ),
  attitude(
    'use',
    'ahead',
    `
    use, used, sit, go (in|into|on|near|for|to|up|anywhere near|close to), get (in|into|on), touch, jump, climb, hop, chew, eat
    nibble, drink, visit, enter, approach, look at, glance at, set (foot|paw), step (in|on), hang out, perch, guard, hog, claim, stay, spend, live (in|on), bother, mess with, dip, follow, find`
  ),
  playing('ahead', 'play (with|in), chase'),
  sleeping(
    'ahead',
    `
    sleep, asleep, nap, catnap, doze, snooze, slumber, lie, lounge, rest, curl up, sprawl, loaf, laze
    flop, stretch out, (pass|conk|zonk) out, snore, kip, relax (on|in|by), chill (on|in|by|out)`
  ),
];
