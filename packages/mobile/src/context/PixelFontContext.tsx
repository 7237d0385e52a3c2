// The pixel font of the current language. A context is far cheaper than
// `useTranslation` in every piece of text.

import type { Language } from '@pawchime/shared/text/language';
import { createContext, useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PIXEL_FONTS } from '../theme/theme';

const PixelFontContext = createContext(PIXEL_FONTS.en);

export function PixelFontProvider({ children }: { children: ReactNode }) {
  const language = useTranslation().i18n.language as Language;
  return (
    <PixelFontContext value={PIXEL_FONTS[language]}>
      {children}
    </PixelFontContext>
  );
}

export const usePixelFont = () => useContext(PixelFontContext);
