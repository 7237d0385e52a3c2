// The walk in progress: the street, under a sheet of figures and alarms.

import { STREET_HEIGHT } from '@pawchime/shared/street/streetLayers';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../components/Button';
import LeaveButton from '../../components/LeaveButton';
import SceneSheet from '../../components/SceneSheet';
import ScreenFooter from '../../components/ScreenFooter';
import StreetStatusBar from '../../components/StreetStatusBar';
import { useServices } from '../../context/ServicesContext';
import { finishedWalks, openWalk } from '../../db/selectors';
import { pixelScale } from '../../helpers/pixelScale';
import { useAction } from '../../hooks/useAction';
import { useStore } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { SPACE, TOUCH_TARGET } from '../../theme/theme';
import WalkDetails from './WalkDetails';
import WalkScene from './WalkScene';

const STREET_SHARE = 0.41;

export default function WalkScreen({ navigation }: ScreenProps<'Walk'>) {
  const { t } = useTranslation();
  const { walks, store } = useServices();
  const insets = useSafeAreaInsets();
  const isOpen = useStore(state => openWalk(state) !== undefined);
  const scale = pixelScale(
    (useWindowDimensions().height * STREET_SHARE) / STREET_HEIGHT
  );
  const [height, setHeight] = useState(0);
  const handleEnd = useAction(walks.end);

  // The watch and the two-hour limit end walks too.
  useEffect(() => {
    const [ended] = finishedWalks(store.get());
    if (!isOpen && ended)
      navigation.replace('WalkSummary', { walkId: ended.id });
  }, [isOpen, navigation, store]);

  return (
    <>
      <StreetStatusBar />
      <View
        style={styles.stage}
        onLayout={event => setHeight(event.nativeEvent.layout.height || height)}
      >
        <WalkScene scale={scale} />
        {height > 0 && (
          <SceneSheet
            stops={[
              height - STREET_HEIGHT * scale,
              height - TOUCH_TARGET - 2 * SPACE.s,
            ]}
          >
            <WalkDetails />
          </SceneSheet>
        )}
      </View>
      <View style={[styles.leave, { top: insets.top + SPACE.s }]}>
        <LeaveButton />
      </View>
      <ScreenFooter>
        <Button icon="flag" label={t('walk.end')} onPress={handleEnd} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  leave: { position: 'absolute', left: SPACE.l },
});
