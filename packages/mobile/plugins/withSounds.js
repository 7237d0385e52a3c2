// Bundles every sound under its own name, for notifications and the player.

const { IOSConfig, withXcodeProject } = require('expo/config-plugins');
const { readdirSync } = require('node:fs');
const { join } = require('node:path');
const { withAndroidCopy } = require('./androidFiles');

const SOUNDS = 'src/assets/sounds';

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = config =>
  withXcodeProject(
    withAndroidCopy(config, { from: SOUNDS, to: 'res/raw' }),
    mod => {
      const project = mod.modResults;
      IOSConfig.XcodeUtils.ensureGroupRecursively(project, 'Resources');
      for (const file of readdirSync(
        join(mod.modRequest.projectRoot, SOUNDS)
      )) {
        IOSConfig.XcodeUtils.addResourceFileToGroup({
          filepath: `../${SOUNDS}/${file}`,
          groupName: 'Resources',
          isBuildFile: true,
          project,
        });
      }
      return mod;
    }
  );
