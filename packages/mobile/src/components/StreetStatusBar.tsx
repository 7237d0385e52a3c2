// Carries the street's sky up behind the status bar, and keeps content clear of it.

import { streetSky } from '@pawchime/shared/street/streetLayers';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsVisible } from '../hooks/useIsVisible';
import { useAmbience } from '../hooks/useNow';

export default function StreetStatusBar() {
  const ambience = useAmbience();
  const insets = useSafeAreaInsets();
  const isVisible = useIsVisible();
  return (
    <View style={{ height: insets.top, backgroundColor: streetSky(ambience) }}>
      {isVisible && (
        <StatusBar
          barStyle={ambience.light === 'day' ? 'dark-content' : 'light-content'}
        />
      )}
    </View>
  );
}
