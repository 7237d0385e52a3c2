// The companion walks down the street at the user's pace, sits when they stop,
// and stops for whatever they meet.

import type { AnimationId } from '@pawchime/shared/cats/animationIds';
import { EFFECTS } from '@pawchime/shared/room/scenery/effects';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated from 'react-native-reanimated';
import Sprite from '../../components/Sprite';
import StreetFigure from '../../components/StreetFigure';
import StreetScene from '../../components/StreetScene';
import StreetSpot from '../../components/StreetSpot';
import { useTheme } from '../../context/ThemeContext';
import { companionOf } from '../../db/selectors';
import { useStore } from '../../hooks/useStore';
import { RADIUS } from '../../theme/theme';
import MeetingFigures, { arrivalSpeed } from './MeetingFigures';
import type { MeetingStage } from './useMeetingStage';
import { useWalkingSpeed } from './useWalkingSpeed';

const PIXELS_PER_SECOND = 20;
const ACROSS = 0.27;
const TROT = 2;
const DIMMING = {
  transitionProperty: 'opacity',
  transitionDuration: 300,
} as const;

interface Props {
  scale: number;
  stage: MeetingStage | null;
}

export default function WalkScene({ scale, stage }: Props) {
  const { width } = useWindowDimensions();
  const { colors } = useTheme();
  const chosen = useStore(companionOf);
  const walkingSpeed = useWalkingSpeed();
  // The cat who is met may be the companion itself, who cannot be in two places.
  const companion =
    chosen?.streetKindId === stage?.kind?.id ? undefined : chosen;

  // A souvenir lies still, so the street has to bring it in.
  const isNearingSouvenir =
    stage?.type === 'souvenir' && stage.phase === 'arriving';
  const pace = stage ? 0 : walkingSpeed;
  let animation: AnimationId = pace > 0 || isNearingSouvenir ? 'walk' : 'sit';
  if (stage?.isMovingIn) animation = 'meow';
  // Confetti and small things are lost against the shops unless those are dimmed.
  const isCelebrating =
    stage?.phase === 'present' &&
    (stage.isMovingIn || stage.answer === 'pickUp');

  return (
    <StreetScene
      scale={scale}
      speed={
        isNearingSouvenir
          ? arrivalSpeed(width, scale)
          : pace * PIXELS_PER_SECOND
      }
      apron={RADIUS.xl}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          DIMMING,
          { backgroundColor: colors.scrim, opacity: isCelebrating ? 0.8 : 0 },
        ]}
      />
      {companion && (
        <StreetFigure
          cat={companion}
          animation={animation}
          facing="right"
          speed={isNearingSouvenir ? TROT : pace || 1}
          scale={scale}
          across={ACROSS}
        />
      )}
      {companion && stage?.phase === 'arriving' && (
        <StreetSpot across={ACROSS} x={6} y={28} scale={scale}>
          <Sprite clip={EFFECTS.surprise} scale={scale} />
        </StreetSpot>
      )}
      {stage && (
        <MeetingFigures key={stage.meeting.id} stage={stage} scale={scale} />
      )}
    </StreetScene>
  );
}
