// Brings the waiting meetings into the street one at a time, the newest first,
// and keeps each there after its last answer so that its ending can be seen.

import { isFriend } from '@pawchime/shared/encounters/friendship';
import { streetCatKind } from '@pawchime/shared/encounters/streetCats/kinds';
import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { Meeting } from '../../db/schema/encounters';
import type { State } from '../../db/state';
import { useIsVisible } from '../../hooks/useIsVisible';
import { useSignal, useStore } from '../../hooks/useStore';
import type { MeetingAnswer } from '../../services/encounters/encounterService';
import {
  meetingType,
  waitingMeetings,
} from '../../services/encounters/meetings';

export const PHASE_MS = { arriving: 1600, leaving: 700 } as const;

/** A meeting that is over is left behind after this many steps. */
const WALKED_ON_STEPS = 60;

interface Held {
  meeting: Meeting;
  type: ReturnType<typeof meetingType>;
  phase: keyof typeof PHASE_MS | 'present';
  /** The latest one given on this screen. */
  answer: MeetingAnswer | null;
  /** The odometer when it arrived or was last answered. */
  atSteps: number;
}

function withType(state: State, meeting: Meeting | undefined) {
  return meeting && { meeting, type: meetingType(state, meeting) };
}

/** Null while no meeting that `isWanted` is waiting. */
export function useMeetingStage(isWanted: (meeting: Meeting) => boolean) {
  const { encounters, platform, run, store } = useServices();
  const isAppOpen = useSignal(platform.system.isOpen);
  const isVisible = useIsVisible();
  const [held, setHeld] = useState<Held | null>(null);
  const [putOffUpTo, setPutOffUpTo] = useState(0);
  const next = useStore(state =>
    withType(
      state,
      waitingMeetings(state).findLast(
        meeting => meeting.id > putOffUpTo && isWanted(meeting)
      )
    )
  );
  const waiting = useStore(state =>
    withType(state, state.meetings[held?.meeting.id ?? ''])
  );
  const progress = useStore(
    state => state.streetCats[held?.meeting.kindId ?? '']
  );
  const hasWalkedOn = useStore(
    state =>
      held !== null && state.odometer.steps - held.atSteps >= WALKED_ON_STEPS
  );

  useEffect(() => {
    if (!held || held.phase === 'present') return;
    const timer = setTimeout(
      () =>
        setHeld(
          held.phase === 'arriving' ? { ...held, phase: 'present' } : null
        ),
      PHASE_MS[held.phase]
    );
    return () => clearTimeout(timer);
  }, [held]);

  const steps = () => store.get().odometer.steps;
  if (!held) {
    if (next && isVisible)
      setHeld({ ...next, phase: 'arriving', answer: null, atSteps: steps() });
    return null;
  }

  const { meeting, type } = waiting ?? held;
  const isOver = !waiting;
  const leave = () => setHeld({ ...held, phase: 'leaving' });
  // A phone that comes out of a pocket should show the cat who has just buzzed.
  if (!isAppOpen) setHeld(null);
  else if (isOver && hasWalkedOn && held.phase !== 'leaving') leave();

  return {
    meeting,
    type,
    kind: meeting.kindId === null ? null : streetCatKind(meeting.kindId),
    phase: held.phase,
    answer: held.answer,
    familiarity: progress?.familiarity ?? 0,
    isOver,
    isMovingIn: type === 'stranger' && isFriend(progress),
    leave,

    give(answer: MeetingAnswer): void {
      const react = (now: Held | null): Held | null =>
        now?.meeting.id === meeting.id && now.phase !== 'leaving'
          ? { meeting, type, answer, phase: 'present', atSteps: steps() }
          : now;
      run(encounters.answer(meeting.id, answer).then(() => setHeld(react)));
    },

    /** Leaves this meeting and the earlier ones waiting. */
    putOff(): void {
      setPutOffUpTo(meeting.id);
      leave();
    },
  };
}

export type MeetingStage = NonNullable<ReturnType<typeof useMeetingStage>>;
