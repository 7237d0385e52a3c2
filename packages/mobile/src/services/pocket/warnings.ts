// Asks the user to open the app when it has stopped following their steps and
// cannot start again from a pocket.

import { alarmsIn } from '../../db/selectors';
import type { Note } from '../../platform/notifications/types';
import type { Core } from '../core/core';
import type { Keeper } from './keeper';

const NOTE_ID = 'pocket';

export function startWarnings(core: Core, { standing }: Keeper): void {
  const { notifications, run, t } = core;
  const { isOpen } = core.platform.system;
  const withdraw = () => run(notifications.cancel(NOTE_ID));

  function warn(note: Pick<Note, 'title' | 'body' | 'isQuiet'>): void {
    if (!isOpen.get())
      run(notifications.post({ id: NOTE_ID, channel: 'notice', ...note }));
  }

  standing.subscribe((now, before) => {
    if (now === 'tracking') withdraw();
    // This one often comes after bedtime.
    if (now === 'resting' && before === 'tracking')
      warn({
        title: t('pocket.restingTitle'),
        body: t('pocket.restingBody'),
        isQuiet: true,
      });
    if (now === 'refused' || (now === 'unable' && before === 'tracking'))
      warn({ title: t('pocket.stoppedTitle'), body: t('pocket.stoppedBody') });
  });
  core.store.subscribe((state, before) => {
    const hasLostSource = alarmsIn(before, 'armed').some(
      ({ id }) => state.alarms[id]?.awaitsSource
    );
    if (hasLostSource)
      warn({ title: t('pocket.stoppedTitle'), body: t('alarms.motionOff') });
  });
  isOpen.subscribe(isNowOpen => isNowOpen && withdraw());
}
