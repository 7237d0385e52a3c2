// Decides which one card the watch shows, and builds the short ones.

import type { Alarm } from '@pawchime/shared/alarms/alarm';
import type { AnimationId } from '@pawchime/shared/cats/animationIds';
import { RINGS } from '@pawchime/shared/watch/colors';
import { catPicture } from '@pawchime/shared/watch/pictures';
import type { Dial, WatchCard } from '@pawchime/shared/watch/protocol';
import { MASCOT } from '../../../config/mascot';
import type { Walk } from '../../../db/schema/walking';
import { alarmsIn, companionOf, openWalk } from '../../../db/selectors';
import { answersFor } from '../../alarms/alarmService';
import { button } from '../actions';
import type { Subject } from '../focus';
import { catsCard } from './catsCard';
import { clipped, type Easel } from './easel';
import { meetingCard } from './meetingCard';
import { walkCard } from './walkCard';

function cheer({ state, t, show }: Easel, animation: AnimationId): Dial {
  const cat = companionOf(state) ?? MASCOT;
  const spriteId = show(catPicture(cat, animation, { effect: 'sparkle' }));
  return { ...RINGS.gold, spriteId, label: t('alerts.cheer') };
}

function arrivalCard(easel: Easel, alarm: Alarm): WatchCard {
  const { t, format } = easel;
  const buttons = answersFor(alarm).map(answer =>
    button(t(`alerts.${answer}`), [answer, alarm.id, alarm.round], {
      isMain: answer === 'dismiss',
    })
  );
  // "Stop repeating" is too long to share a row.
  const inRow = alarm.repeat ? 1 : 2;
  return {
    id: 'arrival',
    title: clipped(alarm.label) || t('alerts.arrived'),
    dial: cheer(easel, 'petted'),
    choices: buttons.slice(0, inRow),
    footnote: format.arrival(alarm),
    menu: buttons.slice(inRow),
  };
}

function summaryCard(easel: Easel, walk: Walk): WatchCard {
  const { t, format } = easel;
  return {
    id: 'summary',
    title: t('walk.summaryTitle'),
    dial: cheer(easel, 'loaf'),
    detail: `${format.steps(walk.steps)} · ${format.distance(walk.cm)}`,
    choices: [button(t('common.done'), ['back'], { isMain: true })],
    footnote: t('common.coins', { count: walk.coinsEarned }),
    menu: [],
  };
}

function refusalCard({ t }: Easel, reason: string): WatchCard {
  return {
    id: 'refusal',
    title: t('watch.refused'),
    detail: reason,
    choices: [button(t('common.back'), ['back'], { isMain: true })],
    menu: [],
  };
}

export function chooseCard(easel: Easel, subject: Subject | null): WatchCard {
  const { state } = easel;
  if (subject?.type === 'refusal') return refusalCard(easel, subject.reason);

  const [ringing] = alarmsIn(state, 'reached');
  if (ringing) return arrivalCard(easel, ringing);

  if (subject?.type === 'cats') return catsCard(easel, subject.page);
  if (subject?.type === 'meeting') {
    const { meeting, answer } = subject;
    if (answer || state.meetings[meeting.id])
      return meetingCard(easel, meeting, answer);
  }
  if (subject?.type === 'summary' && !openWalk(state)) {
    const walk = state.walks[subject.walkId];
    if (walk) return summaryCard(easel, walk);
  }
  return walkCard(easel);
}
