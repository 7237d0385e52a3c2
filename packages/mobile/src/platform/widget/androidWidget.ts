// The widget on Android, where each tap runs the app's JavaScript as a
// headless task, starting it if need be.

import {
  PET_POSE_MS,
  PET_POSES,
  type WidgetPose,
} from '@pawchime/shared/widget/picture';
import type * as Library from 'react-native-android-widget';
import { androidLayout } from './androidLayout';
import { followInvitations, type LinkSources } from './invitationLink';
import { pause } from './pause';
import {
  TALLIES_KEPT,
  WIDGET_NAME,
  type Tally,
  type Widget,
  type WidgetView,
} from './types';

export function createAndroidWidget(
  library: typeof Library,
  links: LinkSources,
  newId: () => string
): Widget {
  let view: WidgetView | undefined;
  let tallies: Tally[] = [];
  let tapListener: (() => Promise<void>) | undefined;
  let animationCount = 0;
  let markShown: () => void;
  const firstShown = new Promise<void>(resolve => (markShown = resolve));

  async function draw(pose: WidgetPose): Promise<void> {
    if (!view) return;
    const drawing = { ...view, pose, id: newId() };
    await library.requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget: info => androidLayout(library, drawing, info),
    });
  }

  async function playPetting(): Promise<void> {
    const animation = ++animationCount;
    for (const pose of PET_POSES) {
      await draw(pose);
      await pause(PET_POSE_MS);
      if (animation !== animationCount) return;
    }
    await draw('sitting');
  }

  /**
   * Android runs a task again if its process was killed. Taps are counted by
   * the drawing they landed on, so the repeat only reaches the same count.
   */
  function countTap({ id, catId }: Record<string, unknown> = {}): void {
    if (typeof id !== 'string' || typeof catId !== 'string') return;
    const count = (tallies.find(tally => tally.id === id)?.count ?? 0) + 1;
    const others = tallies.filter(tally => tally.id !== id);
    tallies = [...others, { id, catId, count }].slice(-TALLIES_KEPT);
  }

  library.registerWidgetTaskHandler(
    async ({ widgetAction, clickActionData }) => {
      if (widgetAction === 'WIDGET_DELETED') return;
      await firstShown;
      if (widgetAction !== 'WIDGET_CLICK') return draw('sitting');
      countTap(clickActionData);
      await Promise.all([tapListener?.(), playPetting()]);
    }
  );

  return {
    show(next) {
      view = next;
      markShown();
      return draw('sitting');
    },
    tallies: async () => tallies,
    clear: async () => void (tallies = []),
    onTap: listener => (tapListener = listener),
    onInvitationOpened: listener =>
      followInvitations(links, () => {
        listener();
        // A launch link is followed once, so the next tap needs a new one.
        void draw('sitting');
      }),
    requestPin: () => library.requestPinWidget({ widgetName: WIDGET_NAME }),
  };
}
