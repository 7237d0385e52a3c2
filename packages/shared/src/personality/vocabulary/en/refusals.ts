// Roundabout English refusals, and devotion that only sounds like one.

import { attitude, marker, negation, type Entry } from '../entries';

const PROTEST = `(hate|cry|complain|scream|yell|sulk|bite|nip|protest|whine|meow|
  upset|mad|angry|cross|grumpy|annoy|offend)`;
const WITHHOLD = '(stop|quit|not|throw|recycle|remove|close)';

export const REFUSALS: Entry[] = [
  negation(
    'ahead',
    `
    none of, incapable of, (forget|forgot|forgotten) how to, know better than to, struggle to, cease, impossible to
    without >(knock|push|break|chew|touch), (is|was) past >(play|climb|chase|wrestle), good luck getting
    lose >((his|her|all)? (confidence|energy|courage)), could (use|do with) (some|more), not (think|believe) (i|he|she)
    (not|never) (the)? (type|sort|kind) (of cat)? (to|that|who), (not|never) (feel|felt) the (need|urge) to
    nobody idea of, (not|never) (one to)? cause
    not remember the last time, (not|never) (be)? able to, no sign of, not (say|bless with), you (not|never) find`
  ),
  attitude(
    'dislike',
    'ahead',
    `
    (bolt|scarper|scurry|retreat|escape|cower|dart) from, (ban|bar) from, could do without, take or leave
    (sprint|dash|race|jump|leap|edge|slink|scoot) (away|off) (from|at|when), (back|bow) out of
    (hide|leave|move|run|bolt|vanish) (as soon as|the (moment|second|minute)), move when
    lose (enthusiasm|taste|love) for, (trouble|difficulty) with, not be arsed (with|to)?, not dream of
    (panic|freak out|tremble|freeze) (on|in|around|near), (cranky|grumpy|angry|bitey|tense up|stiffen) (when|if)
    (not|never) (show|shown) ~ (curiosity|enthusiasm) (about|for|in), (sooner|rather) ~ than (in|on)?`
  ),
  attitude(
    'dislike',
    'behind',
    `
    make (him|her) (nervous|angry|anxious|cross|grumpy|panic|uneasy|uncomfortable), (stress|upset|irritate) (him|her)
    thing of the past, (day|days) are (over|behind|go|done), nonexistent, non existent, unheard of, pass (him|her) by
    not exist, not do it for, fail to (excite|impress|interest|tempt), not mix $, at (your)? own (risk|peril), a miss $
    no (luck|dice|joy) $, (is|are) not (allow|permit|welcome|appreciate|tolerate) $, least favorite (thing)? $
    (is|are) (left|leave) alone, safe (from|with|around) (him|her), hold nothing for, not high on (list|agenda)
    (stop|end|cease) (year|month|age|long) ago, something (he|she) never, claw come out
    walk around it, blank look, too (high|hot|hard|much|tall|rough) for (him|her)`
  ),
  attitude(
    'like',
    'ahead',
    `
    ${PROTEST} (it)? (when|if|whenever) (i|you|we|anyone) ${WITHHOLD}, not let (me|you|us) (stop|recycle|throw|move)
    ${PROTEST} (it)? (when|if|whenever) (i|you|we|anyone) (take|put|turn|switch) >(~(away|off))
    (hate|refuse to|not|never) (leave|share|let go of|part with|be (part|separate) from|stray (far)? from|give up)
    (never|rarely|not) (go anywhere|seen)? without, (never|not) have (too many|too much|enough), not you dare
    (not|never|refuse to) ~ (anywhere|anything) (but|except|other than) (in|on|for)?, nothing except
    not (see|pass|run|open|have) >(~without), not (take|keep) (eye|paw) off, not be trust (around|with|near)
    not (fall asleep|sleep|settle|nap|rest) without, nothing escape (him|her), seek out
    not (keep|have|grow) >((any|real)? (plant|houseplant|flower))
    no (problem|trouble|issue|objection) (with|to), not leave >(~alone)`
  ),
  marker(
    'filler',
    `
    (could not|couldnt|not) be more, never (know|known|meet|see|have) (a more|such), in no time, i hate (that|how)`
  ),
  marker(
    'unrelated',
    '(hate|dislike|not like|not stand) (winter|being cold|draft|draught)'
  ),
  marker(
    'misgiving',
    `
    problem, struggle, dizzy, panic, stress, upset, angry, furious, miserable, unhappy, uncomfortable, claustrophobic
    waste, boring, useless, pointless, disaster, mistake, regret, trauma, traumatic, traumatize, horror, meltdown
    reluctant, reluctantly, grudgingly, hesitant, difficult, impossible, unpopular, unloved, disappoint, offend
    donate, (give|gave) (it)? away, sniff >(~(and leave|and walk)), suspicion, disgust, contempt, indifference
    overstimulate, scream through, fight (you|me) over, vertigo, escape, cower, tremble`
  ),
];
