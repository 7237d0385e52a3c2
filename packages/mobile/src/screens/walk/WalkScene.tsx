// The companion walks down the street at the user's pace, and sits when they stop.

import StreetFigure from '../../components/StreetFigure';
import StreetScene from '../../components/StreetScene';
import { companionOf } from '../../db/selectors';
import { useStore } from '../../hooks/useStore';
import { RADIUS } from '../../theme/theme';
import { useWalkingSpeed } from './useWalkingSpeed';

const PIXELS_PER_SECOND = 20;

export default function WalkScene({ scale }: { scale: number }) {
  const companion = useStore(companionOf);
  const speed = useWalkingSpeed();
  return (
    <StreetScene
      scale={scale}
      speed={speed * PIXELS_PER_SECOND}
      apron={RADIUS.xl}
    >
      {companion && (
        <StreetFigure
          cat={companion}
          animation={speed > 0 ? 'walk' : 'sit'}
          facing="right"
          speed={speed || 1}
          scale={scale}
          across={0.33}
        />
      )}
    </StreetScene>
  );
}
