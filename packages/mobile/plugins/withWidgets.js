// The home-screen widget on both systems, named in four languages. The iOS
// extension also hosts the Live Activity, which expo-widgets always enables.

const {
  AndroidConfig,
  withDangerousMod,
  withEntitlementsPlist,
  withPlugins,
  withStringsXml,
  withXcodeProject,
  XML,
} = require('expo/config-plugins');
const { copyFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const PICKER_TEXT = require('./widgetPicker.json');

/** As in src/platform/widget/types.ts. */
const WIDGET_NAME = 'CatWidget';
/** Fixed by expo-widgets. */
const IOS_TARGET = 'ExpoWidgetsTarget';
const STRING_CATALOG = 'Localizable.xcstrings';
/** The App Store wants one in each extension, and expo-widgets writes none. */
const PRIVACY_MANIFEST = 'PrivacyInfo.xcprivacy';
const TEXT_PARTS = /** @type {const} */ (['label', 'description']);

/**
 * The name that the library gives the description, and we the label.
 * @param {string} part
 */
const androidName = part => `widget_${WIDGET_NAME.toLowerCase()}_${part}`;

/** @param {typeof PICKER_TEXT.en} text */
const androidStrings = text =>
  TEXT_PARTS.map(part =>
    AndroidConfig.Resources.buildResourceItem({
      name: androidName(part),
      value: text[part],
    })
  );

/**
 * Replaces the library's description, which is marked as untranslatable.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withAndroidEnglish = config =>
  withStringsXml(config, mod => {
    const { removeStringItem, setStringItem } = AndroidConfig.Strings;
    mod.modResults = setStringItem(
      androidStrings(PICKER_TEXT.en),
      removeStringItem(androidName('description'), mod.modResults)
    );
    return mod;
  });

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withAndroidTranslations = config =>
  withDangerousMod(config, [
    'android',
    async mod => {
      for (const [language, text] of Object.entries(PICKER_TEXT)) {
        await XML.writeXMLAsync({
          path: join(
            mod.modRequest.platformProjectRoot,
            `app/src/main/res/values-b+${language.replace('-', '+')}/widget.xml`
          ),
          xml: { resources: { string: androidStrings(text) } },
        });
      }
      return mod;
    },
  ]);

/** SwiftUI looks the English text up as a key. */
function stringCatalog() {
  const strings = TEXT_PARTS.map(part => {
    const translations = Object.entries(PICKER_TEXT).map(([language, text]) => [
      language,
      { stringUnit: { state: 'translated', value: text[part] } },
    ]);
    return [
      PICKER_TEXT.en[part],
      { localizations: Object.fromEntries(translations) },
    ];
  });
  return {
    sourceLanguage: 'en',
    strings: Object.fromEntries(strings),
    version: '1.0',
  };
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withIosResources = config =>
  withXcodeProject(config, mod => {
    const folder = join(mod.modRequest.platformProjectRoot, IOS_TARGET);
    copyFileSync(
      join(mod.modRequest.projectRoot, 'plugins/widgetPrivacy.xcprivacy'),
      join(folder, PRIVACY_MANIFEST)
    );
    writeFileSync(
      join(folder, STRING_CATALOG),
      `${JSON.stringify(stringCatalog(), null, 2)}\n`
    );
    const project = mod.modResults;
    const group = project.findPBXGroupKey({ name: IOS_TARGET });
    const fileTypes = {
      [STRING_CATALOG]: 'text.json.xcstrings',
      [PRIVACY_MANIFEST]: 'text.xml',
    };
    for (const [name, lastKnownFileType] of Object.entries(fileTypes)) {
      const file = project.addFile(name, group, { lastKnownFileType });
      file.uuid = project.generateUuid();
      project.addToPbxBuildFileSection(file);
    }
    project.addBuildPhase(
      Object.keys(fileTypes),
      'PBXResourcesBuildPhase',
      'Resources',
      project.findTargetKey(IOS_TARGET)
    );
    for (const language of Object.keys(PICKER_TEXT))
      project.addKnownRegion(language);
    return mod;
  });

/**
 * expo-widgets asks for push even when push is off.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withoutPush = config =>
  withEntitlementsPlist(config, mod => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

const ANDROID_WIDGET = {
  name: WIDGET_NAME,
  label: `@string/${androidName('label')}`,
  description: PICKER_TEXT.en.description,
  previewImage: './src/assets/images/widget-preview.png',
  minWidth: '110dp',
  minHeight: '110dp',
  targetCellWidth: 2,
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
};

const IOS_WIDGET = {
  name: WIDGET_NAME,
  displayName: PICKER_TEXT.en.label,
  description: PICKER_TEXT.en.description,
  ios: { supportedFamilies: ['systemSmall'], contentMarginsDisabled: true },
};

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = config =>
  withPlugins(config, [
    // Mods run last to first, so these see what the libraries have written.
    withAndroidEnglish,
    withAndroidTranslations,
    withIosResources,
    withoutPush,
    ['react-native-android-widget', { widgets: [ANDROID_WIDGET] }],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${config.ios?.bundleIdentifier}.widgets`,
        groupIdentifier: `group.${config.ios?.bundleIdentifier}`,
        frequentUpdates: true,
        widgets: [IOS_WIDGET],
      },
    ],
  ]);
