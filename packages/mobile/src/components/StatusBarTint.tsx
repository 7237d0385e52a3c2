// Suits the status bar to the picture behind it, while its screen is visible.

import { StatusBar } from 'react-native';
import { useIsVisible } from '../hooks/useIsVisible';

export default function StatusBarTint({ isOverPale }: { isOverPale: boolean }) {
  return (
    useIsVisible() && (
      <StatusBar barStyle={isOverPale ? 'dark-content' : 'light-content'} />
    )
  );
}
