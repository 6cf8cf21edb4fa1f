import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

// FLAG_SECURE also blocks screenshots, so it is used only where the narrower API is missing.
const KOTLIN_STATEMENT = `    if (android.os.Build.VERSION.SDK_INT >= android.os.Build.VERSION_CODES.TIRAMISU) {
      setRecentsScreenshotEnabled(false)
    } else {
      window.addFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)
    }`;

/** Hides the app's content in Android's app switcher, which can capture it before React renders. */
const withHiddenThumbnail: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'duedot-hidden-thumbnail',
      src: modConfig.modResults.contents,
      newSrc: KOTLIN_STATEMENT,
      anchor: /super\.onCreate\(null\)/,
      offset: 1,
      comment: '    //',
    }).contents;
    return modConfig;
  });

export default withHiddenThumbnail;
