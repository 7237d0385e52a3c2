// Writes the licence notices that the app shows.

import { writeFileSync } from 'node:fs';
import { exportBundles } from '../native/bundles';
import { noticesFor } from './notices';

writeFileSync(
  'packages/mobile/src/assets/licences.json',
  `${JSON.stringify(noticesFor(exportBundles()), null, 2)}\n`
);
