// A street cat taking a fish or a stroke in its own way. Give it a new key for
// each answer, which starts the reaction afresh.

import type { AnimationId } from '@pawchime/shared/cats/animationIds';
import type { StreetCatKind } from '@pawchime/shared/encounters/streetCats/types';
import { EFFECTS, FISH_TREAT } from '@pawchime/shared/room/scenery/effects';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import PixelArt from '../../components/PixelArt';
import Sprite from '../../components/Sprite';
import StreetFigure from '../../components/StreetFigure';
import StreetSpot from '../../components/StreetSpot';
import { useStore } from '../../hooks/useStore';
import { streetCatAppearance } from '../../services/encounters/collection';
import { useHasElapsed } from '../../hooks/useHasElapsed';
import type { MeetingStage } from './useMeetingStage';

const REACTION_MS = 3200;

function reactionOf(kind: StreetCatKind, answer: MeetingStage['answer']) {
  if (answer === 'feed')
    return { animation: kind.fedAnimation, line: kind.fedLine };
  if (answer === 'pet')
    return { animation: kind.pettedAnimation, line: kind.pettedLine };
  return answer && { animation: 'petted' as const, line: null };
}

function toss(scale: number) {
  const at = (x: number, y: number) => ({
    transform: [{ translateX: x * scale }, { translateY: y * scale }],
  });
  return {
    animationName: {
      from: at(-36, 10),
      '30%': at(-24, -20),
      '50%': at(-16, -26),
      '70%': at(-9, -20),
      to: at(0, 0),
    },
    animationDuration: 420,
    animationTimingFunction: 'linear' as const,
  };
}

interface Props {
  kind: StreetCatKind;
  stage: MeetingStage;
  across: number;
  scale: number;
}

export default function StreetCatFigure({ kind, stage, ...spot }: Props) {
  const language = useStore(state => state.settings.language);
  const cat = useStore(state => streetCatAppearance(state, kind.id));
  const isStill = useReducedMotion();
  const hasSettled = useHasElapsed(REACTION_MS);

  const { answer, isMovingIn, phase } = stage;
  const figure = { ...spot, cat };
  if (phase === 'arriving')
    return <StreetFigure {...figure} animation="walk" speed={2} />;
  if (phase === 'leaving')
    return (
      <StreetFigure
        {...figure}
        animation="run"
        facing={isMovingIn ? 'left' : 'right'}
      />
    );

  const reaction = reactionOf(kind, answer);
  const isReacting = reaction !== null && !hasSettled;
  const resting: AnimationId = isMovingIn ? 'petted' : kind.idleAnimation;
  return (
    <>
      <StreetFigure
        {...figure}
        animation={isReacting ? reaction.animation : resting}
        says={reaction?.line?.[language]}
      />
      {isReacting && answer === 'feed' && (
        <StreetSpot {...spot} x={-25} y={-3}>
          <Animated.View style={isStill ? {} : toss(spot.scale)}>
            <PixelArt image={FISH_TREAT} scale={spot.scale} />
          </Animated.View>
        </StreetSpot>
      )}
      {(isMovingIn || (isReacting && answer !== 'feed')) && (
        <StreetSpot {...spot} x={8} y={16}>
          <Sprite clip={EFFECTS.hearts} scale={spot.scale} />
        </StreetSpot>
      )}
    </>
  );
}
