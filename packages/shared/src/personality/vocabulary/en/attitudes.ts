// English words of liking, disliking, fearing and plain using.

import { attitude, playing, sleeping, type Entry } from '../entries';

export const ATTITUDES: Entry[] = [
  attitude(
    'like',
    'ahead',
    `
    love, like, adore, enjoy, prefer, favor, relish, crave, worship, appreciate, want, demand, beg for, ask for
    insist on, seek, fond of, keen on, fan of, partial to, (is|was|really|very|super|big|so) into, big on, all about
    sucker for, live for, drawn to, care (for|about)
    (obsess|fascinate|mesmerize|enthrall|besotted|infatuate) (with|by)?, addict
    (crazy|mad|nuts|wild|bonkers|bananas) (about|for|over), interest in, not resist, not get enough
    never (tire|tired) of, never (say no to|pass up|turn down|miss), not (live|do) without
    not (stay|keep) (away from|out of|off), weakness for, soft spot for, thing for, passion for, hobby, favorite
    tolerate, allow, accept, let (me|us|you|anyone|people), bother with, (love|like) nothing (more|better) than
    welcome, dare, never meet
    (not|never|rarely|hardly|refuse to) (leave|budge from|move from|move off|come out of|get off|get out of|
      come down from), glue to, take to, delight in, revel in, thrive on, dote on, (devoted|attach|dedicate) to
    (captivate|transfix|entrance|intrigue|thrill|enamor) (by|with|of), a taste for, eye for, penchant for
    lean (in|into), purr (when|for|during), (roll|flop) over for, (nudge|headbutt|pester|paw at) (me|hand|us) for
    not (wait|say no) for, not mind, content (in|on), happiest (in|on|when|by|at|near|up)
    (commandeer|monopolize|annex), come running (for|at|when)`
  ),
  attitude(
    'like',
    'behind',
    `
    (is|are) (his|her) (favorite|thing|jam|life|happy place|throne|kingdom|domain|obsession|passion|spot|weakness)
    (is|are) (life|the best|heaven), lover, enthusiast, fanatic, junkie, fiend, connoisseur, aficionado, yes, yep
    hog $, (he|she) not (like|love) $, (is|are) (bliss|a must|essential|irresistible|a hit|everything|catnip)
    (is|are) (his|her) (world|hobby|sport|specialty|speciality|job|calling|office|castle|home|best friend|territory|
      tv|television|religion), magnet, devotee, worshipper, all the way $, yes please, always $, thumbs up, 10 / 10
    (not|never) stand a chance, in (shred|tatter), to (shred|bits|pieces|death) $, not safe`
  ),
  attitude(
    'dislike',
    'ahead',
    `
    hate, h8, dislike, detest, despise, loathe, abhor, resent, avoid, ignore, shun, snub, refuse, reject, disdain
    scorn, boycott, dodge, resist, not (stand|bear|abide)
    (no|zero|little|lose) (interest|use|time|patience|love) (in|for)?, (uninterested|disinterested) (in)?
    indifferent (to)?, unimpressed (by|with)?, not into, not care less (about)?, bored (by|of|with)
    (steer|stay|keep) (well|far)? (clear|away) (of|from)?, (stay|keep) (out of|off)
    (shy|run|walk|back|duck|squirm|pull|move|flinch) away (from|when|if), (run|flee|hide) from
    turn (up)? nose (up)? (at)?, (want)? nothing to do with, object to, averse to, aversion to, allergic to
    offended by, pet peeve, rather than, instead of, (outgrew|outgrown), (grew|grown) out of, not (be)? catch dead
    no (thanks|thank you) to, anti, not be bothered (with|by)?, than (use|touch|go)
    (run|bolt|flee|panic|vanish) (when|if|at), (not|never) (go|come|get|venture) (anywhere)? (near|close to|within)
    (not|never) (have|want) anything to do with, want no part (of|in)
    (not|never) show (any|much|slightest)? interest (in)?, no (fan|lover) of
    not (fussed|bothered|impressed|tempted|moved|amused) (about|by|with), unenthusiastic about, lukewarm (about|on)
    (disgust|repel|horrify|appall|annoy|irritate|insult) by, recoil (from|at), shrink (from|away), cringe (at|from)
    balk at, scoff at, sneer at, spurn, eschew, bypass, decline, abandon, (wriggle|squirm|slink) (out of|away)?
    opt out of, (done|finish) with, tired of, sick of, contempt for, hatred (of|for), give a wide berth to, protest
    flee, no need for, retire from, pay no (attention|mind) to, take no (notice|interest) (of|in), rather die than
    (not|never) (give|spare) >(~(glance|look)), not be less (interest|bothered|impressed) (in|by|with)?
    (stay|keep|stand) (well)? back from, keep (a safe)? distance from
    too (dignified|cool|old|posh|grand|good|lazy|proud|sophisticated|grown up) for
    (leave|exit|quit) the room (if|when|whenever|at|as soon as), (move|get|step|shift) out of
    (prefer|choose|pick|seek|move to|move into) (the)? (shade|floor) (to|over|as soon as|when)?
    (never|not) (see|understand|get) the (point|appeal) of, look (straight|right)? through, no desire (to|for)
    (never|not) (warm|take a liking) to, (walk|step|go) around the, care (nothing|little) (for|about)
    (bad|hopeless|useless|rubbish|terrible|no good) at, think little of
    (sit|sits) out (of)? >(wrestle|fight|zoomies|rough), (no|zero) enthusiasm for, (never|not) in the mood for
    (scream|howl|yowl|wail|shriek|hiss|growl|hide|freak out|fight|struggle|sulk|walk off|walk away|
      disappear) (blue murder|the house down)? (when|if|whenever|at the (sight|sound|mention) of) !(i|we|hungry|
      left|alone|dinner|food|the bowl|his bowl|her bowl|he want|she want)
    (jump|hop|climb|leap|scramble|get) (straight|right|immediately) (back)? (out of|off|down from), jump off
    (anywhere|everywhere|everything|anything) (except|other than|apart from) (in|on|for)?
    (anywhere|everywhere|everything) but (in|on)?, than (in|on)
    (nervous|uneasy|anxious|uncomfortable|tense|skittish) (around|about|near) >(height|water|the|box|toy|high|running)`
  ),
  attitude(
    'dislike',
    'behind',
    `
    not (his|her) (thing|style|scene|favorite|cup of tea|jam), not for (him|her)
    (is|are) (enemy|nemesis|mortal enemy|worst|evil|beneath|overrated|boring|torture|off limits)
    (gather|collect) dust, untouched, unused, waste of money, wide berth, no go, no no, hard (no|pass), nope, nah
    no (thanks|thank you|way|chance), no $, never $, not so much, meh, (bore|annoy|offend) (him|her)
    leave (him|her) cold, not (interest|impress) (him|her), do nothing for, hold no (interest|appeal)
    still (look)? (brand)? new, forget it, absolutely not
    (use|used|touch|like|want|try|play with|sleep in) (none|neither) (of)?, (have|want) none of it
    not have (it|any of it), (not|never) (interested|a fan|keen|impressed|bothered|fussed) $, no interest $
    not care (less)? $, (is|are) beneath (him|her)
    (is|are) (a)? (flop|bust|failure|nightmare|ordeal|battle|pointless|forbidden|banned|unwelcome)
    out of the question, (not|never) (appeal|tempt), mean nothing, get no (use|love|reaction|attention)
    (never|not) (be|get) (used|touch|sleep in) $, (sit|stand|stay|remain) (empty|idle|abandon|ignore), thumbs down
    0 / 10, not a chance, big no, pass $, (yawn|blank stare) $, (terrify|horrify|disgust) (him|her)
    send (him|her) (run|flee|pack), (walk|run) (away|off) $, (tag|wrapper) (still)? on
    as if it (bite|burn|were poison), at all cost, (walk|go|run|head|look|turn) the other way, (leave|exit) the room $
    (is|are) (stupid|silly|dumb|lame|scary|gross|for losers|an affront), hold no (charm|attraction|fascination|allure)
    (he|she) (leave|bolt|flee|vanish|yawn|is off|is out of there|is go) $, walk (straight|right)? (past|by) $
    (just|only) (stare|watch|look|blink|yawn) $, rather die, unimpressed $, not want to know, no reaction, nothing $
    (he|she) not (care|bother) $, (is|are) (a)? (trap|threat), sworn enemy
    not (his|her) (forte|strong (suit|point)|bag|game|idea of fun|priority|department), (is|are) (an)? afterthought
    (is|are) (a)? chore, (is|are) too much (effort|work|bother), (not|never) (happen|occur|catch on|register) $
    foreign concept, not on the (menu|agenda), (is|are) (wasted|lost), never (in|on) it $
    (jump|hop|climb|get) (straight|right) (back)? (out|off|down) $`
  ),
  attitude(
    'fear',
    'ahead',
    `
    afraid, fear, (scare|terrify|frighten|petrify|spook|startle|intimidate|freak out) (of|by)
    (wary|suspicious|nervous|fearful|leery|distrustful|unsure) of, not trust, distrust, phobia of
    dread`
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
    use, used, sit, go (in|into|on|near|for|to|up|anywhere near|close to), get (in|into|on), touch, jump, climb, hop
    chew, eat, nibble, drink, visit, enter, approach, look at, glance at, set (foot|paw), step (in|on), hang out
    perch, guard, hog, claim, stay, spend, live (in|on), bother, mess with, dip, follow, find, squeeze (in|into), cram
    wedge, burrow, dive (in|into), nestle, settle (in|on|into), occupy, munch, gnaw, chomp, graze on, lap (at|from)
    dabble, rake, shred, carry, bat (at|around), stalk, plonk, head (for|to), stand (in|on|under)
    (snuggle|cuddle|nuzzle) (up|down)? (into|in|under|on) !(lap|arm|my lap|my arm|my chest|my neck|me)
    (snuggle|cuddle|cling) (up)? (to|with|against|by)? >((the|his|her|a) (radiator|heater|toy|blanket|hot|fire|
      plush|stuffed|teddy|pillow))`
  ),
  playing('ahead', 'play (with|in), chase'),
  sleeping(
    'ahead',
    `
    sleep, asleep, nap, catnap, doze, snooze, slumber, lie, lounge, rest, curl up, sprawl, loaf, laze
    flop, stretch out, (pass|conk|zonk) out, snore, kip, relax (on|in|by), chill (on|in|by|out)`
  ),
];
