// Everything that an alarm needs on a locked phone, and a ring to prove it.

import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import CatSprite from '../../components/CatSprite';
import EmptyState from '../../components/EmptyState';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import RowList from '../../components/RowList';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { MASCOT } from '../../config/mascot';
import { useServices } from '../../context/ServicesContext';
import { companionOf } from '../../db/selectors';
import { useAction } from '../../hooks/useAction';
import { useSignal, useStore } from '../../hooks/useStore';
import { TEST_RING_SECONDS } from '../../services/pocket/pocketService';
import FaultCallout from './FaultCallout';

export default function PocketCheckScreen() {
  const { t } = useTranslation();
  const { pocket, run } = useServices();
  const { readiness } = pocket;
  const failing = useSignal(readiness.failing);
  const isTesting = useSignal(pocket.isTesting);
  const cat = useStore(companionOf) ?? MASCOT;
  const handleTest = useAction(pocket.testRing);
  const isReady = failing.length === 0;

  // The volume keys change a setting without the app ever leaving the screen.
  useEffect(() => run(readiness.recheck()), [readiness, run]);

  return (
    <Screen
      title={t('settings.pocketCheck')}
      footer={
        <Button
          icon={isTesting ? 'lock' : 'bell-ring'}
          variant={isTesting ? 'secondary' : 'primary'}
          label={
            isTesting
              ? t('pocket.testing')
              : t('pocket.test', { seconds: TEST_RING_SECONDS })
          }
          disabled={failing.includes('notifications')}
          onPress={handleTest}
        />
      }
    >
      <EmptyState
        picture={
          <CatSprite cat={cat} animation={isReady ? 'walk' : 'sit'} scale={4} />
        }
        title={
          isReady
            ? t('pocket.readyTitle')
            : t('pocket.notReadyTitle', { count: failing.length })
        }
        body={t(isReady ? 'pocket.readyBody' : 'pocket.notReadyBody')}
      />
      {failing.map(check => (
        <FaultCallout key={check} check={check} />
      ))}
      <Section title={t('pocket.inOrder')}>
        <RowList>
          {readiness.checks
            .filter(check => !failing.includes(check))
            .map(check => (
              <Row
                key={check}
                leading={<Icon name="check" color="progress" />}
                title={t(`pocket.${check}Name`)}
              />
            ))}
        </RowList>
        <AppText variant="small" color="muted">
          {t(`pocket.${pocket.keepAlive}Tip`)}
        </AppText>
      </Section>
    </Screen>
  );
}
