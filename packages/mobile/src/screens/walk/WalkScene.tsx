// The companion walks down the street at the user's pace, sits when they stop,
// and stops for whatever they meet.

import type { AnimationId } from '@pawchime/shared/cats/animationIds';
import { EFFECTS } from '@pawchime/shared/room/scenery/effects';
import { useWindowDimensions } from 'react-native';
import Sprite from '../../components/Sprite';
import StreetFigure from '../../components/StreetFigure';
import StreetScene from '../../components/StreetScene';
import StreetSpot from '../../components/StreetSpot';
import { companionOf } from '../../db/selectors';
import { useStore } from '../../hooks/useStore';
import { RADIUS } from '../../theme/theme';
import Dimming from './Dimming';
import MeetingFigures, { arrivalSpeed } from './MeetingFigures';
import type { MeetingStage } from './useMeetingStage';
import { useWalkingSpeed } from './useWalkingSpeed';

const PIXELS_PER_SECOND = 20;
const ACROSS = 0.27;
const TROT = 2;

interface Props {
  scale: number;
  stage: MeetingStage | null;
}

export default function WalkScene({ scale, stage }: Props) {
  const { width } = useWindowDimensions();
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
      <Dimming stage={stage} overhang={RADIUS.xl} />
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
