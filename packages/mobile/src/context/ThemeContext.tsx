// The light or dark theme, by the user's choice or the system's.

import { createContext, useContext, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import type { Settings } from '../db/schema/settings';
import { DARK_THEME, LIGHT_THEME, type Theme } from '../theme/theme';
import { PixelFontProvider } from './PixelFontContext';

const ThemeContext = createContext<Theme | null>(null);

interface Props {
  choice: Settings['theme'];
  children: ReactNode;
}

export function ThemeProvider({ choice, children }: Props) {
  const systemScheme = useColorScheme();
  const isDark = (choice === 'system' ? systemScheme : choice) === 'dark';
  return (
    <ThemeContext.Provider value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <PixelFontProvider>{children}</PixelFontProvider>
    </ThemeContext.Provider>
  );
}

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (!theme) throw new Error('useTheme needs a ThemeProvider');
  return theme;
}
