// Generates android/ and ios/ afresh from app.json and the plugins.

import { dirname, join } from 'node:path';
import { expo } from './expo';

const template = join(
  dirname(require.resolve('expo/package.json')),
  'template.tgz'
);

expo('prebuild', '--no-install', '--template', template);
