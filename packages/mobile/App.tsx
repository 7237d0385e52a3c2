// The providers and the navigator, round services that an entry point launched.

import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import NoticeBanner from './src/components/NoticeBanner';
import { ServicesProvider } from './src/context/ServicesContext';
import { ThemeProvider } from './src/context/ThemeContext';
import { useSignal, useStore } from './src/hooks/useStore';
import AppNavigator from './src/navigation/AppNavigator';
import CannotOpenScreen from './src/screens/onboarding/CannotOpenScreen';
import type { Launch } from './src/services/launch';

function RunningApp() {
  const theme = useStore(state => state.settings.theme);
  return (
    <ThemeProvider choice={theme}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <AppNavigator />
          <NoticeBanner />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ThemeProvider>
  );
}

/** A named export, so that no screen loads before this is first rendered. */
export function App({ launch }: { launch: Launch }) {
  const outcome = useSignal(launch);
  switch (outcome.status) {
    case 'starting':
      return null;
    case 'failed':
      return (
        <I18nextProvider i18n={outcome.i18n}>
          <ThemeProvider choice="system">
            <CannotOpenScreen cause={outcome.cause} onRetry={launch.retry} />
          </ThemeProvider>
        </I18nextProvider>
      );
    case 'running':
      return (
        <I18nextProvider i18n={outcome.services.i18n}>
          <ServicesProvider value={outcome.services}>
            <RunningApp />
          </ServicesProvider>
        </I18nextProvider>
      );
  }
}
