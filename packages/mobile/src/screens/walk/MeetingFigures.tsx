// A meeting in the street: it comes in from the right, plays, and goes again.

import { CAT_SIZE } from '@pawchime/shared/cats/look';
import { EFFECTS } from '@pawchime/shared/room/scenery/effects';
import { SECOND } from '@pawchime/shared/time/localTime';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import Sprite from '../../components/Sprite';
import StreetSpot from '../../components/StreetSpot';
import StreetCatFigure from './StreetCatFigure';
import StreetSouvenir from './StreetSouvenir';
import { useMeetingSounds } from './useMeetingSounds';
import { PHASE_MS, type MeetingStage } from './useMeetingStage';

const ACROSS = 0.66;
const CONFETTI_SPOTS = [
  { x: -84, y: 12 },
  { x: -66, y: 60 },
  { x: -2, y: 66 },
  { x: 18, y: 8 },
];

/** Points from the meeting place to just past the right edge. */
function offstage(width: number, scale: number): number {
  return (1 - ACROSS) * width + CAT_SIZE * scale;
}

/** Art pixels a second. */
export function arrivalSpeed(width: number, scale: number): number {
  return (offstage(width, scale) / scale / PHASE_MS.arriving) * SECOND;
}

function slide(from: number, to: number, ms: number) {
  return {
    animationName: {
      from: { transform: [{ translateX: from }] },
      to: { transform: [{ translateX: to }] },
    },
    animationDuration: ms,
    animationTimingFunction: 'linear' as const,
    animationFillMode: 'both' as const,
  };
}

function motionOf(
  { phase, isMovingIn }: MeetingStage,
  width: number,
  scale: number
) {
  const right = offstage(width, scale);
  if (phase === 'arriving') return slide(right, 0, PHASE_MS.arriving);
  // Home is back the way the walker came.
  if (phase === 'leaving')
    return slide(0, isMovingIn ? -width : right, PHASE_MS.leaving);
  return {};
}

interface Props {
  stage: MeetingStage;
  scale: number;
}

export default function MeetingFigures({ stage, scale }: Props) {
  const { width } = useWindowDimensions();
  const isStill = useReducedMotion();
  useMeetingSounds(stage);
  const { kind, meeting, phase, type } = stage;
  const showsSouvenir =
    type === 'souvenir'
      ? phase !== 'leaving'
      : type === 'gift' && phase === 'present';
  return (
    <>
      {stage.isMovingIn &&
        CONFETTI_SPOTS.map(spot => (
          <StreetSpot key={spot.x} {...spot} across={0.5} scale={scale}>
            <Sprite clip={EFFECTS.confetti} scale={scale} />
          </StreetSpot>
        ))}
      <Animated.View
        key={phase}
        style={[
          StyleSheet.absoluteFill,
          isStill ? {} : motionOf(stage, width, scale),
        ]}
      >
        {kind && (
          <StreetCatFigure
            key={stage.answer}
            kind={kind}
            stage={stage}
            across={ACROSS}
            scale={scale}
          />
        )}
        {showsSouvenir && (
          <StreetSpot across={ACROSS} x={-CAT_SIZE} y={-1} scale={scale}>
            <StreetSouvenir
              typeId={meeting.souvenirTypeId}
              isLifted={stage.isOver}
              scale={scale}
            />
          </StreetSpot>
        )}
      </Animated.View>
    </>
  );
}
