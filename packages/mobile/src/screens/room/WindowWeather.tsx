// Snow, petals or leaves beyond the glass. The clip plays in short reels, since
// one strip of all its frames would be wider than a phone's largest texture.

import type { Clip } from '@pawchime/shared/pixels/image';
import { WINDOW } from '@pawchime/shared/room/geometry';
import { windowWeather } from '@pawchime/shared/room/scenery/effects';
import type { Lighting } from '@pawchime/shared/room/scenery/itemLight';
import { steps } from '@pawchime/shared/room/scenery/painter';
import { useEffect, useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import Sprite from '../../components/Sprite';
import { useServices } from '../../context/ServicesContext';
import { useIsVisible } from '../../hooks/useIsVisible';
import { placedAt } from './placedAt';
import { useHasPainted } from './useHasPainted';

const FRAMES_PER_REEL = 12;

function reelsOf(clip: Clip | null): Clip[] {
  if (!clip) return [];
  return steps(0, clip.frames.length, FRAMES_PER_REEL).map(first => ({
    frames: clip.frames.slice(first, first + FRAMES_PER_REEL),
    frameMs: clip.frameMs,
    loops: clip.frames.length <= FRAMES_PER_REEL,
  }));
}

interface Props {
  lighting: Lighting;
  scale: number;
}

export default function WindowWeather({ lighting, scale }: Props) {
  const { clock } = useServices();
  const { backgroundId, ambience } = lighting;
  const isVisible = useIsVisible();
  const isMoving = !useReducedMotion() && isVisible;
  const hasPainted = useHasPainted();
  const reels = useMemo(
    () => (hasPainted ? reelsOf(windowWeather(backgroundId, ambience)) : []),
    [backgroundId, ambience, hasPainted]
  );
  const [played, setPlayed] = useState(0);
  const reel = reels[played % reels.length];
  useEffect(() => {
    if (reel && !reel.loops && isMoving)
      return clock.after(reel.frames.length * reel.frameMs, () =>
        setPlayed(played + 1)
      );
  }, [reel, clock, isMoving, played]);

  return (
    reel && <Sprite clip={reel} scale={scale} style={placedAt(WINDOW, scale)} />
  );
}
