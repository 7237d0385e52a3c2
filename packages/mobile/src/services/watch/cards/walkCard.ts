// The watch's usual card: the companion inside the followed alarm's ring.

import {
  amountLeft,
  progressOf,
  type Alarm,
} from '@pawchime/shared/alarms/alarm';
import { RINGS } from '@pawchime/shared/watch/colors';
import { catPicture } from '@pawchime/shared/watch/pictures';
import type {
  Dial,
  WatchButton,
  WatchCard,
} from '@pawchime/shared/watch/protocol';
import { APP_NAME, MASCOT } from '../../../config/mascot';
import {
  alarmsIn,
  companionOf,
  finishedWalks,
  openWalk,
  walkedOn,
} from '../../../db/selectors';
import { waitingMeetings } from '../../encounters/meetings';
import { button } from '../actions';
import { followedAlarm } from '../moments';
import { catsAtHome } from './catsCard';
import { clipped, type Easel } from './easel';

function dialFor({ state, isMoving, show }: Easel, alarm?: Alarm): Dial {
  const cat = companionOf(state);
  const spriteId = show(catPicture(cat ?? MASCOT, isMoving ? 'walk' : 'sit'));
  const name = clipped(cat?.name ?? APP_NAME);
  if (!alarm) return { ...RINGS.plain, spriteId, label: name };
  const percent = Math.floor(100 * progressOf(alarm, state.odometer));
  return { ...RINGS.alarm, spriteId, percent, label: `${name}, ${percent}%` };
}

function menuFor({ state, t, format }: Easel, alarm?: Alarm): WatchButton[] {
  const menu = [];
  const waiting = waitingMeetings(state);
  const newest = waiting.at(-1);
  if (newest) {
    const label = t('watch.waiting', { count: waiting.length });
    menu.push(button(label, ['meet', newest.id]));
  }
  const armed = alarmsIn(state, 'armed');
  const next = alarm && armed[(armed.indexOf(alarm) + 1) % armed.length];
  if (next && next !== alarm) {
    const name = clipped(format.alarmName(next));
    menu.push(button(t('watch.follow', { name }), ['follow', next.id]));
  }
  if (catsAtHome(state).length > 0)
    menu.push(button(t('watch.chooseCat'), ['cats', 0]));
  const walk = openWalk(state);
  if (walk) menu.push(button(t('walk.end'), ['end', walk.id]));
  return menu;
}

export function walkCard(easel: Easel): WatchCard {
  const { state, t, format, today, needsPhone } = easel;
  const walk = openWalk(state);
  const alarm = followedAlarm(state);
  const { steps, cm } = walk ?? walkedOn(state, today);
  const distance = format.distance(cm);
  const [detail, ...footnotes] = [
    needsPhone && t('watch.openToCount'),
    alarm &&
      t('alarms.toGo', {
        amount: format.amount(alarm.type, amountLeft(alarm, state.odometer)),
      }),
    alarm && clipped(alarm.label),
    walk ? distance : `${t('home.today')} ${distance}`,
  ].flatMap(line => line || []);
  const lastWalkId = finishedWalks(state)[0]?.id ?? '';

  return {
    id: walk ? 'walk' : 'rest',
    title: format.steps(steps),
    dial: dialFor(easel, alarm),
    detail,
    choices: walk
      ? []
      : [button(t('home.startWalk'), ['start', lastWalkId], { isMain: true })],
    footnote: footnotes.join(' · ') || undefined,
    menu: menuFor(easel, alarm),
    hasSettings: true,
  };
}
