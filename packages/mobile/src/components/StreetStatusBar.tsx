// Carries the street's sky up behind the status bar, and keeps content clear of it.

import { streetSky } from '@pawchime/shared/street/streetLayers';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAmbience } from '../hooks/useNow';
import StatusBarTint from './StatusBarTint';

export default function StreetStatusBar() {
  const ambience = useAmbience();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ height: insets.top, backgroundColor: streetSky(ambience) }}>
      <StatusBarTint isOverPale={ambience.light === 'day'} />
    </View>
  );
}
