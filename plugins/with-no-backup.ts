/** Keeps the journal out of cloud backups and device-to-device transfers. */
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
} from 'expo/config-plugins';

/** Takes are in Documents/ExpoAudio, the database in Documents/SQLite and AsyncStorage in Application Support. */
const EXCLUDE_AT_LAUNCH = `    // The journal stays on this device.
    for directory in [FileManager.SearchPathDirectory.documentDirectory, .applicationSupportDirectory] {
      var folder = try? FileManager.default.url(for: directory, in: .userDomainMask, appropriateFor: nil, create: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? folder?.setResourceValues(values)
    }

`;

const LAUNCH_METHOD = /didFinishLaunchingWithOptions[^{]*-> Bool \{\n/;

const withIosExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!LAUNCH_METHOD.test(contents)) {
      throw new Error('AppDelegate.swift has no launch method to put the backup exclusion in.');
    }
    if (!contents.includes(EXCLUDE_AT_LAUNCH)) {
      mod.modResults.contents = contents.replace(LAUNCH_METHOD, (opening) => opening + EXCLUDE_AT_LAUNCH);
    }
    return mod;
  });

const RULES_NAME = 'data_extraction_rules';
const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

/** From Android 12, `allowBackup: false` stops cloud backup but not transfer to a new phone. */
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

const withAndroidRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, `${RULES_NAME}.xml`), RULES);
      return mod;
    },
  ]);

const withAndroidRulesInManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return mod;
  });

const withNoBackup: ConfigPlugin = (config) =>
  withPlugins(config, [withIosExclusion, withAndroidRulesFile, withAndroidRulesInManifest]);

export default withNoBackup;
