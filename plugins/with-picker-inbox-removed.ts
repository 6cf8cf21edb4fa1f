import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const SWIFT_REMOVAL = `    let pickerInboxName = (Bundle.main.bundleIdentifier ?? "") + "-Inbox"
    try? FileManager.default.removeItem(at: FileManager.default.temporaryDirectory.appendingPathComponent(pickerInboxName))`;

/** The iOS document picker leaves its own copy of a picked backup in tmp/. A launch deletes it. */
const withPickerInboxRemoved: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'duedot-picker-inbox',
      src: modConfig.modResults.contents,
      newSrc: SWIFT_REMOVAL,
      anchor: /reactNativeDelegate = delegate/,
      offset: 0,
      comment: '    //',
    }).contents;
    return modConfig;
  });

export default withPickerInboxRemoved;
