// White-noise tapes and their sleep timer.

import { TAPE_IDS } from '@pawchime/shared/sound/catalog';
import { MINUTE } from '@pawchime/shared/time/localTime';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ChoiceList from '../../../components/ChoiceList';
import RowList from '../../../components/RowList';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import { useServices } from '../../../context/ServicesContext';
import { useFormat } from '../../../hooks/useFormat';
import { useSignal } from '../../../hooks/useStore';
import Bedside from './Bedside';
import TapeRow from './TapeRow';

const NO_TIMER = 0;
const SLEEP_MINUTES = [NO_TIMER, 15, 30, 60];

export default function TapesScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { tapes } = useServices().sound;
  const { tapeId, sleepMinutes } = useSignal(tapes);
  return (
    <Screen
      title={t('furnishing.tapes')}
      footer={
        tapeId && (
          <Button
            icon="stop"
            label={t('furnishing.stop')}
            onPress={tapes.stop}
          />
        )
      }
    >
      <Bedside isPlaying={tapeId !== null} />
      <Section title={t('furnishing.sleepTimer')}>
        <ChoiceList
          label={t('furnishing.sleepTimer')}
          choices={SLEEP_MINUTES}
          nameOf={minutes =>
            minutes === NO_TIMER
              ? t('furnishing.timerOff')
              : format.duration(minutes * MINUTE)
          }
          value={sleepMinutes ?? NO_TIMER}
          onChange={minutes =>
            tapes.setSleepMinutes(minutes === NO_TIMER ? null : minutes)
          }
        />
      </Section>
      <RowList>
        {TAPE_IDS.map(id => (
          <TapeRow key={id} id={id} />
        ))}
      </RowList>
      <AppText variant="small" color="muted" centered>
        {t('furnishing.playsWhenLocked')}
      </AppText>
    </Screen>
  );
}
