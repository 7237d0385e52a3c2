// The street outside, where the companion waits and says hello.

import { dayPartAt } from '@pawchime/shared/personality/types';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import StreetFigure from '../../components/StreetFigure';
import StreetScene from '../../components/StreetScene';
import { companionOf } from '../../db/selectors';
import { pixelScale } from '../../helpers/pixelScale';
import { useClock } from '../../hooks/useNow';
import { useStore } from '../../hooks/useStore';

const SHORT_SCREEN = 700;

export default function HomeHero({ apron }: { apron: number }) {
  const { t } = useTranslation();
  const dayPart = useClock(dayPartAt);
  const companion = useStore(companionOf);
  const scale = pixelScale(
    useWindowDimensions().height < SHORT_SCREEN ? 1.5 : 2
  );
  return (
    <StreetScene scale={scale} apron={apron}>
      {companion && (
        <StreetFigure
          cat={companion}
          animation="sit"
          scale={scale}
          across={0.5}
          says={t(`home.${dayPart}`)}
        />
      )}
    </StreetScene>
  );
}
