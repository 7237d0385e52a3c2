// Formats amounts and times in the current language and units.

import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { createFormat, type Format } from '../i18n/format';
import { useStore } from './useStore';

export function useFormat(): Format {
  const { t } = useTranslation();
  const units = useStore(state => state.settings.units);
  return createFormat(t, { units }, useServices().clock);
}
