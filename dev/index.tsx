// The dev entry point. A wide window gets the bench, with this same page in a
// phone frame; the frame, or a narrow window, gets the app on its stand-ins.

import '@expo/metro-runtime';
import { App } from '@pawchime/mobile/App';
import { useSignal } from '@pawchime/mobile/src/hooks/useStore';
import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import Bench from './bench/Bench';
import './bench/bench.css';
import { createBrowserPhone } from './bench/browserPhone';
import { createControls } from './bench/controls';
import './bench/hiddenScreens.css';

const BENCH_FITS_FROM = 760;

function showBench(): void {
  document.body.className = 'bench';
  document.body.innerHTML =
    '<iframe name="phone" title="Pawchime" src="/"></iframe><main id="bench"></main>';
}

function runApp(): void {
  enableScreens();
  const phone = createBrowserPhone();
  window.pawchime = window.parent.pawchime = createControls(phone);
  phone.start();

  registerRootComponent(function DevApp() {
    const launch = useSignal(phone.app);
    return launch && <App launch={launch} />;
  });
  const bench = window.parent.document.getElementById('bench');
  if (bench) createRoot(bench).render(<Bench phone={phone} />);
}

if (window.parent === window && window.innerWidth >= BENCH_FITS_FROM) {
  showBench();
} else {
  // Only one tab can open the database, so this one waits its turn and says so.
  document.body.className = 'waiting';
  void navigator.locks.request('pawchime', () => {
    document.body.className = '';
    runApp();
    return new Promise(() => {});
  });
}
