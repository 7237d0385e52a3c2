// Puts files of ours into the generated Android project.

const { withDangerousMod } = require('expo/config-plugins');
const { cpSync } = require('node:fs');
const { join } = require('node:path');

/**
 * Copies a file or folder of this package to a path under android/app/src/main.
 * @type {import('expo/config-plugins').ConfigPlugin<{from: string, to: string}>}
 */
exports.withAndroidCopy = (config, { from, to }) =>
  withDangerousMod(config, [
    'android',
    mod => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      cpSync(
        join(projectRoot, from),
        join(platformProjectRoot, 'app/src/main', to),
        { recursive: true }
      );
      return mod;
    },
  ]);
