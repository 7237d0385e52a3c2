// Keeps a watch in step with the walk, and takes its taps. With no watch
// there, it builds nothing and lets the phone do the buzzing.

import {
  decode,
  reportSchema,
  type Report,
} from '@pawchime/shared/watch/protocol';
import pLimit from 'p-limit';
import { openWalk } from '../../db/selectors';
import type { State } from '../../db/state';
import { createCommands, type CommandServices } from './commands';
import { createCues } from './cues';
import { createFallback } from './fallback';
import { createFocus } from './focus';
import { momentsBetween } from './moments';
import {
  createScenes,
  installOf,
  TRACKING_BEGINS_WITHIN_MS,
  type SceneServices,
} from './scenes';

const SHOWN_AT_ONCE = ['settings', 'cats', 'alarms', 'meetings'] as const;

function isNews(state: State, before: State): boolean {
  return (
    SHOWN_AT_ONCE.some(table => state[table] !== before[table]) ||
    openWalk(state)?.id !== openWalk(before)?.id
  );
}

export function createWatchService(
  services: CommandServices & SceneServices
): void {
  const { store, clock, lifecycle, pocket, run } = services;
  const { wrist } = services.platform;
  const fallBack = createFallback(services);
  const focus = createFocus(clock);
  const cues = createCues(services, fallBack);
  const scenes = createScenes(services, focus, cues);
  const apply = createCommands(services, focus, cues);
  // One at a time, so that no scene shows a tap half applied.
  const inTurn = pLimit(1);
  let isStarted = false;

  function tellWatch(tell: () => void): void {
    if (wrist.isPresent.get()) run(inTurn(() => isStarted && tell()));
  }

  async function answer(report: Report): Promise<void> {
    const acknowledged = [];
    try {
      for (const command of report.commands) {
        // Meetings are numbered afresh after the data is deleted.
        if (!isStarted || report.install !== installOf(store.get())) break;
        await apply(command);
        acknowledged.push(command.id);
      }
    } finally {
      if (isStarted) scenes.answer(report, acknowledged);
    }
  }

  function receive(text: string): Promise<void> {
    const report = decode(reportSchema, text);
    if (report) {
      cues.settle(report);
      run(inTurn(() => answer(report)));
    }
    return services.idle();
  }

  store.subscribe((state, before) => {
    if (!isStarted) return;
    const moments = momentsBetween(before, state);
    for (const moment of moments) {
      if (moment.type === 'meeting')
        focus.set({ type: 'meeting', meeting: moment.meeting });
    }
    if (!wrist.isPresent.get()) return fallBack(moments);

    cues.offer(moments);
    // A watch that is being looked at asks for fresh numbers by itself.
    if (moments.length > 0 || isNews(state, before) || scenes.isStale())
      tellWatch(scenes.refresh);
    // "Open on phone" must show before the wrist that tapped Start is lowered.
    if (openWalk(state) && !openWalk(before))
      clock.after(TRACKING_BEGINS_WITHIN_MS, () => tellWatch(scenes.refresh));
  });
  pocket.isTracking.subscribe(() => tellWatch(scenes.refresh));
  wrist.isPresent.subscribe(() => tellWatch(scenes.resend));

  lifecycle.add({
    start() {
      isStarted = true;
      wrist.onMessage(receive);
      tellWatch(scenes.resend);
    },
    stop() {
      isStarted = false;
      cues.clear();
      focus.set(null);
    },
  });
}
