// Snow, petals or leaves beyond the glass. The clip is too long for a `Sprite`,
// whose strip would be wider than a phone's largest texture.

import { WINDOW } from '@pawchime/shared/room/geometry';
import { windowWeather } from '@pawchime/shared/room/scenery/effects';
import type { Lighting } from '@pawchime/shared/room/scenery/itemLight';
import { useEffect, useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import PixelArt from '../../components/PixelArt';
import { useServices } from '../../context/ServicesContext';
import { useIsVisible } from '../../hooks/useIsVisible';
import Placed from './Placed';
import { useHasPainted } from './useHasPainted';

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
  const clip = useMemo(
    () => (hasPainted ? windowWeather(backgroundId, ambience) : null),
    [backgroundId, ambience, hasPainted]
  );
  const [ticks, setTicks] = useState(0);
  useEffect(() => {
    if (clip && isMoving)
      return clock.after(clip.frameMs, () => setTicks(ticks + 1));
  }, [clip, clock, isMoving, ticks]);

  const image = clip?.frames[ticks % clip.frames.length];
  return (
    image && (
      <Placed x={WINDOW.x} y={WINDOW.y} scale={scale}>
        <PixelArt image={image} scale={scale} />
      </Placed>
    )
  );
}
