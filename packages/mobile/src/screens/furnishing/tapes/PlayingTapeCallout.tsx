// Shows on another screen that a tape is playing, and stops it.

import { TAPES } from '@pawchime/shared/sound/catalog';
import { useTranslation } from 'react-i18next';
import Callout from '../../../components/Callout';
import { useServices } from '../../../context/ServicesContext';
import { useSignal, useStore } from '../../../hooks/useStore';

export default function PlayingTapeCallout() {
  const { t } = useTranslation();
  const { tapes } = useServices().sound;
  const { tapeId } = useSignal(tapes);
  const language = useStore(state => state.settings.language);
  if (!tapeId) return null;
  return (
    <Callout
      icon="cassette"
      text={t('furnishing.nowPlaying', { name: TAPES[tapeId].title[language] })}
      action={{ label: t('furnishing.stop'), onPress: tapes.stop }}
    />
  );
}
