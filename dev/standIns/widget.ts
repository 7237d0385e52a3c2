// The pretend home screen. It holds the view and the tallies and draws nothing.

import { createSignal } from '@pawchime/mobile/src/helpers/signal';
import type {
  Tally,
  Widget,
  WidgetView,
} from '@pawchime/mobile/src/platform/widget/types';
import type { Host } from './host';

export function createWidgetStandIn({ remember, clock }: Host) {
  const view = createSignal<WidgetView | null>(null);
  const tallies = remember<Tally[]>('widgetTallies', []);
  const talliesBegun = remember('widgetTalliesBegun', 0);
  const isPinRequested = createSignal(false);
  let tapListener: (() => Promise<void>) | undefined;
  let invitationListener: (() => void) | undefined;

  const adapter: Widget = {
    show: async next => view.set(next),
    tallies: async () => tallies.get(),
    clear: async () => tallies.set([]),
    onTap: listener => (tapListener = listener),
    onInvitationOpened: listener => (invitationListener = listener),
    async requestPin() {
      isPinRequested.set(true);
      return true;
    },
  };

  function newTally(catId: string): Tally {
    talliesBegun.set(talliesBegun.get() + 1);
    return { id: `${clock.now()}-${talliesBegun.get()}`, catId, count: 0 };
  }

  /** As on iOS: the app learns of a tap on the cat only when it next looks. */
  function tapUnheard(): void {
    const cat = view.get()?.cat;
    if (!cat) return invitationListener?.();
    const tally =
      tallies.get().find(each => each.catId === cat.id) ?? newTally(cat.id);
    const others = tallies.get().filter(each => each !== tally);
    tallies.set([...others, { ...tally, count: tally.count + 1 }]);
  }

  return {
    adapter,
    view,
    isPinRequested,
    tapUnheard,
    /** As on Android: the app is told at once. */
    async tap(): Promise<void> {
      tapUnheard();
      await tapListener?.();
    },
  };
}
