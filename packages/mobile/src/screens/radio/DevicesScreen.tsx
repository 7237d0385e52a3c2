// The external step counter: finding one, or looking after the one that is paired.

import { useStore } from '../../hooks/useStore';
import { pairedCounter } from '../../services/devices/deviceService';
import CounterFinder from './CounterFinder';
import PairedCounter from './PairedCounter';

export default function DevicesScreen() {
  const counter = useStore(pairedCounter);
  return counter ? <PairedCounter counter={counter} /> : <CounterFinder />;
}
