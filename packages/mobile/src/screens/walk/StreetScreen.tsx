// The frame of a screen in the street: the scene, a sheet that opens with the
// words of any meeting, and a footer.

import { STREET_HEIGHT } from '@pawchime/shared/street/streetLayers';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import LeaveButton from '../../components/LeaveButton';
import SceneSheet from '../../components/SceneSheet';
import ScreenFooter from '../../components/ScreenFooter';
import StreetStatusBar from '../../components/StreetStatusBar';
import { pixelScale } from '../../helpers/pixelScale';
import { SPACE, TOUCH_TARGET } from '../../theme/theme';
import Dimming from './Dimming';
import MeetingCard from './MeetingCard';
import type { MeetingStage } from './useMeetingStage';
import WalkScene from './WalkScene';

const STREET_SHARE = 0.41;

interface Props {
  stage: MeetingStage | null;
  headerEnd?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

export default function StreetScreen({
  stage,
  headerEnd,
  footer,
  children,
}: Props) {
  const top = useSafeAreaInsets().top + SPACE.s;
  const scale = pixelScale(
    (useWindowDimensions().height * STREET_SHARE) / STREET_HEIGHT
  );
  const [height, setHeight] = useState(0);
  return (
    <>
      <View>
        <StreetStatusBar />
        <Dimming stage={stage} />
      </View>
      <View
        style={styles.scene}
        onLayout={event => setHeight(event.nativeEvent.layout.height || height)}
      >
        <WalkScene scale={scale} stage={stage} />
        {height > 0 && (
          <SceneSheet
            stops={[
              height - STREET_HEIGHT * scale,
              height - TOUCH_TARGET - 2 * SPACE.s,
            ]}
          >
            {stage && <MeetingCard key={stage.meeting.id} stage={stage} />}
            {children}
          </SceneSheet>
        )}
      </View>
      <View style={[styles.start, { top }]}>
        <LeaveButton />
      </View>
      <View style={[styles.end, { top }]}>{headerEnd}</View>
      <ScreenFooter>{footer}</ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1, overflow: 'hidden' },
  start: { position: 'absolute', left: SPACE.l },
  end: { position: 'absolute', right: SPACE.l },
});
