// Whether the user can see this screen now. Nothing moves or ticks otherwise.

import { useIsFocused } from '@react-navigation/native';
import { useServices } from '../context/ServicesContext';
import { useSignal } from './useStore';

export function useIsVisible(): boolean {
  const isOpen = useSignal(useServices().platform.system.isOpen);
  return useIsFocused() && isOpen;
}
