import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const KOTLIN_STATEMENT = `    if (savedInstanceState != null || (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) {
      intent.data = null
    }`;

/** Android recreates an activity with its first intent, which would open an old widget link again. */
const withStaleLinkRemoved: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'duedot-stale-link',
      src: modConfig.modResults.contents,
      newSrc: KOTLIN_STATEMENT,
      anchor: /override fun onCreate\(savedInstanceState: Bundle\?\)/,
      offset: 1,
      comment: '    //',
    }).contents;
    return modConfig;
  });

export default withStaleLinkRemoved;
