// How tests, benchmarks and screenshots start Chromium.

import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function chromiumOptions() {
  const executablePath =
    process.env.CHROMIUM ??
    NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM to its executable.'
    );
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-quic',
    ],
  };
}
