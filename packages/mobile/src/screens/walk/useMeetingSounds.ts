// The sound of each turn that a meeting takes.

import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { MeetingStage } from './useMeetingStage';

const ANSWER_SOUNDS = {
  feed: 'meow_trill',
  pet: 'purr',
  pickUp: 'coin',
} as const;

function soundOf({ isMovingIn, answer, kind }: MeetingStage) {
  if (isMovingIn) return 'fanfare';
  if (answer) return ANSWER_SOUNDS[answer];
  return kind ? 'street_mew' : 'soft_tick';
}

export function useMeetingSounds(stage: MeetingStage): void {
  const { sound } = useServices();
  const effect = soundOf(stage);
  useEffect(() => {
    sound.playEffect(effect);
  }, [sound, effect]);
}
