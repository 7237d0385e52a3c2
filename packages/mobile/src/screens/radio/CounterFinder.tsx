// Devices before pairing: scans, and lists the counters in reach.

import { COUNTER_PICTURE } from '@pawchime/shared/counter/picture';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Callout from '../../components/Callout';
import CatSprite from '../../components/CatSprite';
import EmptyState from '../../components/EmptyState';
import PixelArt from '../../components/PixelArt';
import Row from '../../components/Row';
import RowList from '../../components/RowList';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { MASCOT } from '../../config/mascot';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useAction } from '../../hooks/useAction';
import { useSignal } from '../../hooks/useStore';
import BluetoothCallout from './BluetoothCallout';
import { useBluetoothProblem } from './useBluetoothProblem';

export default function CounterFinder() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { search, pair } = useServices().devices;
  const status = useSignal(search.status);
  const found = useSignal(search.found);
  const problem =
    useBluetoothProblem(false) ?? (status === 'failed' ? 'scanFailed' : null);
  const handleScan = useAction(search.start);
  const handlePair = useAction(pair);
  useEffect(() => search.stop, [search]);

  const isScanning = status === 'scanning' && !problem;
  const footer = isScanning ? (
    <Button
      variant="secondary"
      label={t('devices.stopScan')}
      onPress={search.stop}
    />
  ) : (
    <Button
      icon="bluetooth"
      label={t('devices.scan')}
      disabled={problem === 'noBluetooth' || problem === 'bluetoothOff'}
      onPress={handleScan}
    />
  );

  return (
    <Screen title={t('settings.devices')} footer={footer}>
      {problem && <BluetoothCallout problem={problem} />}
      {!problem && status === 'finished' && found.length === 0 && (
        <Callout icon="circle-info" text={t('devices.noneFound')} />
      )}
      {(isScanning || found.length > 0) && (
        <Section title={t('devices.found')}>
          <RowList>
            {found.map(sighting => (
              <Row
                key={sighting.id}
                icon="cpu"
                title={sighting.name || t('devices.unnamed')}
                value={t('devices.pair')}
                onPress={() => handlePair(sighting)}
              />
            ))}
            {isScanning && (
              <Row
                leading={
                  <ActivityIndicator
                    aria-hidden
                    color={colors.link}
                    style={styles.spinner}
                  />
                }
                title={t('devices.scanning')}
              />
            )}
          </RowList>
        </Section>
      )}
      <EmptyState
        picture={
          <View style={styles.picture}>
            <PixelArt image={COUNTER_PICTURE} scale={4} />
            <CatSprite
              cat={MASCOT}
              scale={4}
              animation={isScanning ? 'push' : 'sit'}
            />
          </View>
        }
        title={t('devices.introTitle')}
        body={t('devices.introBody')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { flexDirection: 'row', alignItems: 'flex-end' },
  spinner: { width: 24 },
});
