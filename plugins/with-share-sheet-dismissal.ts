import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const SWIFT_OBSERVER = `    _ = NotificationCenter.default.addObserver(forName: UIApplication.didEnterBackgroundNotification, object: nil, queue: .main) { _ in
      for case let windowScene as UIWindowScene in UIApplication.shared.connectedScenes {
        for sceneWindow in windowScene.windows where sceneWindow.rootViewController?.presentedViewController is UIActivityViewController {
          sceneWindow.rootViewController?.dismiss(animated: false)
        }
      }
    }`;

/** Closes the iOS share sheet when the app leaves. It would otherwise stay above the Lock gate. */
const withShareSheetDismissal: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'duedot-share-sheet-dismissal',
      src: modConfig.modResults.contents,
      newSrc: SWIFT_OBSERVER,
      anchor: /reactNativeFactory = factory/,
      offset: 1,
      comment: '    //',
    }).contents;
    return modConfig;
  });

export default withShareSheetDismissal;
