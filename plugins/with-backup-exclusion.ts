import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

// File operations can reset the attribute, so it is set at every launch.
const SWIFT_EXCLUSION = `    var databaseDirectory = URL.documentsDirectory.appendingPathComponent("SQLite", isDirectory: true)
    var databaseResourceValues = URLResourceValues()
    databaseResourceValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
    try? databaseDirectory.setResourceValues(databaseResourceValues)`;

const withDataExtractionRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const xmlDirectory = join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(xmlDirectory, { recursive: true });
      await writeFile(join(xmlDirectory, 'data_extraction_rules.xml'), DATA_EXTRACTION_RULES);
      return modConfig;
    },
  ]);

/** On Android 12 and later, `allowBackup: false` does not cover device-to-device transfer. */
const withAndroidExclusion: ConfigPlugin = (config) =>
  withAndroidManifest(withDataExtractionRulesFile(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });

const withIosExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'duedot-backup-exclusion',
      src: modConfig.modResults.contents,
      newSrc: SWIFT_EXCLUSION,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '    //',
    }).contents;
    return modConfig;
  });

/** Keeps the database out of Android's and iCloud's system backups. */
const withBackupExclusion: ConfigPlugin = (config) =>
  withIosExclusion(withAndroidExclusion(config));

export default withBackupExclusion;
