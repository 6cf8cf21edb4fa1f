import { existsSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { PROJECT_ROOT, runPrebuild } from './prebuild';

const MAIN = 'android/app/src/main';

let outputDirectory: string;

/** Reads a generated file, with each run of whitespace reduced to one space. */
function readOutput(relativePath: string): string {
  return readFileSync(join(outputDirectory, relativePath), 'utf8').replace(/\s+/g, ' ');
}

function listPermissions(sourceSet: string, state: 'requested' | 'removed'): string[] {
  const manifest = readOutput(`android/app/src/${sourceSet}/AndroidManifest.xml`);
  return [
    ...manifest.matchAll(/<uses-permission android:name="(?:android\.permission\.)?(.+?)".*?>/g),
  ]
    .filter(([element]) => element.includes('tools:node="remove"') === (state === 'removed'))
    .map(([, name]) => name!)
    .sort();
}

beforeAll(() => {
  outputDirectory = runPrebuild();
}, 180_000);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('Android permissions', () => {
  test('a release build requests only those for reminders and the lock', () => {
    const removedPermissions = listPermissions('release', 'removed');

    expect(
      listPermissions('main', 'requested').filter((name) => !removedPermissions.includes(name)),
    ).toEqual([
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_EXACT_ALARM',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  test('a debug build keeps INTERNET, to reach Metro', () => {
    expect(listPermissions('main', 'requested')).toContain('INTERNET');
    expect(listPermissions('debug', 'removed')).toEqual([]);
  });

  test('every build removes storage, push and badge permissions that libraries add', () => {
    expect(listPermissions('main', 'removed')).toEqual(
      expect.arrayContaining([
        'READ_APP_BADGE',
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
        'com.google.android.c2dm.permission.RECEIVE',
      ]),
    );
  });

  test('SCHEDULE_EXACT_ALARM applies up to Android 12', () => {
    expect(readOutput(`${MAIN}/AndroidManifest.xml`)).toContain(
      'android:name="android.permission.SCHEDULE_EXACT_ALARM" android:maxSdkVersion="32"',
    );
  });
});

describe('Android app', () => {
  test.each([
    'android:allowBackup="false"',
    'android:dataExtractionRules="@xml/data_extraction_rules"',
    'android:enableOnBackInvokedCallback="false"',
    'android:screenOrientation="portrait"',
    '<data android:scheme="duedot"/>',
    'android:resource="@drawable/notification_icon"',
    '<receiver android:name=".widget.MonthWidget" android:exported="false" android:label="@string/widget_label">',
  ])('the manifest contains %s', (expected) => {
    expect(readOutput(`${MAIN}/AndroidManifest.xml`)).toContain(expected);
  });

  test('the application id is app.duedot', () => {
    expect(readOutput('android/app/build.gradle')).toContain("applicationId 'app.duedot'");
  });

  test.each(['cloud-backup', 'device-transfer'])('%s excludes the files directory', (tag) => {
    expect(readOutput(`${MAIN}/res/xml/data_extraction_rules.xml`)).toMatch(
      new RegExp(`<${tag}>.*<exclude domain="file" path="\\." />.*</${tag}>`),
    );
  });

  test('onCreate hides the thumbnail in the app switcher', () => {
    expect(readOutput(`${MAIN}/java/app/duedot/MainActivity.kt`)).toMatch(
      /super\.onCreate\(null\)[^}]*setRecentsScreenshotEnabled\(false\) } else {[^}]*FLAG_SECURE/,
    );
  });

  test('a recreated activity drops its old link before it starts', () => {
    expect(readOutput(`${MAIN}/java/app/duedot/MainActivity.kt`)).toMatch(
      /LAUNCHED_FROM_HISTORY[^}]*intent\.data = null }[^}]*super\.onCreate\(null\)/,
    );
  });

  test('the adaptive icon has a monochrome layer', () => {
    expect(readOutput(`${MAIN}/res/mipmap-anydpi-v26/ic_launcher.xml`)).toContain('<monochrome');
  });

  test.each([
    ['values', '#FFFFFF'],
    ['values-night', '#1C1C1E'],
  ])('the splash background in %s is %s', (directory, color) => {
    expect(readOutput(`${MAIN}/res/${directory}/colors.xml`)).toContain(
      `<color name="splashscreen_background">${color}</color>`,
    );
  });
});

describe('Android widget', () => {
  test.each([
    'android:updatePeriodMillis="1800000"',
    'android:resizeMode="horizontal|vertical"',
    'android:previewImage="@drawable/monthwidget_preview"',
    'android:description="@string/widget_monthwidget_description"',
  ])('the provider has %s', (expected) => {
    expect(readOutput(`${MAIN}/res/xml/widgetprovider_monthwidget.xml`)).toContain(expected);
  });

  test('the description refers to the translated string', () => {
    expect(readOutput(`${MAIN}/res/values/strings.xml`)).toMatch(
      /name="widget_monthwidget_description"[^>]*>@string\/widget_description</,
    );
  });

  test.each([
    ['values', 'Bill calendar'],
    ['values-pt', 'Calendário de contas'],
    ['values-es', 'Calendario de cuentas'],
    ['values-in', 'Kalender tagihan'],
  ])('%s has the label %s and a description', (directory, label) => {
    expect(readOutput(`${MAIN}/res/${directory}/widget_strings.xml`)).toMatch(
      new RegExp(`"widget_label">${label}</string> <string name="widget_description">\\w`),
    );
  });

  test('the patched library gives each tap target a distinct PendingIntent', () => {
    const source = readOutput(
      'node_modules/react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget/RNWidget.java',
    );

    expect(source).toContain(
      'intent.setData(Uri.parse("rnwidget://click/" + id + "/" + clickableView.getId())); ' +
        'PendingIntent pendingIntent = PendingIntent.getBroadcast( appContext, 0, intent, PendingIntent.FLAG_UPDATE_CURRENT',
    );
  });
});

describe('iOS app', () => {
  test.each([
    ['CFBundleDisplayName', '<string>Duedot</string>'],
    ['CFBundleURLSchemes', '<array> <string>duedot</string>'],
    ['ITSAppUsesNonExemptEncryption', '<false/>'],
    [
      'NSFaceIDUsageDescription',
      '<string>Duedot uses Face ID to keep your bills private.</string>',
    ],
    ['UISceneDelegateClassName', '<string>EXExpoAppSceneDelegate</string>'],
    ['UIUserInterfaceStyle', '<string>Automatic</string>'],
  ])('Info.plist sets %s', (key, value) => {
    expect(readOutput('ios/Duedot/Info.plist')).toContain(`<key>${key}</key> ${value}`);
  });

  test.each([
    ['en', 'Duedot uses Face ID'],
    ['pt-BR', 'O Duedot usa o Face ID'],
    ['es', 'Duedot usa Face ID'],
    ['id', 'Duedot menggunakan Face ID'],
  ])('the %s localization has its Face ID text', (language, expected) => {
    expect(readOutput(`ios/Duedot/Supporting/${language}.lproj/InfoPlist.strings`)).toContain(
      expected,
    );
  });

  test('the bundle identifier is app.duedot', () => {
    expect(readOutput('ios/Duedot.xcodeproj/project.pbxproj')).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?app\.duedot"?;/,
    );
  });

  test('there are no entitlements', () => {
    expect(readOutput('ios/Duedot/Duedot.entitlements')).toContain('<plist version="1.0"> <dict/>');
  });

  test('launch excludes the database directory from iCloud backup', () => {
    expect(readOutput('ios/Duedot/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions[^}]*"SQLite"[^}]*isExcludedFromBackup = true[^}]*setResourceValues/,
    );
  });

  test.each([
    [
      'closes the share sheet on leaving',
      /didEnterBackground.*UIActivityViewController.*dismiss.*return super/,
    ],
    ["deletes the picker's inbox", /"-Inbox".*removeItem.*return super/],
  ])('the app delegate %s', (_, pattern) => {
    expect(readOutput('ios/Duedot/AppDelegate.swift')).toMatch(pattern);
  });
});

describe('images', () => {
  test.each([
    `${MAIN}/res/mipmap-xxxhdpi/ic_launcher_foreground.webp`,
    `${MAIN}/res/mipmap-xxxhdpi/ic_launcher_monochrome.webp`,
    `${MAIN}/res/drawable-xxxhdpi/notification_icon.png`,
    `${MAIN}/res/drawable-night-xxxhdpi/splashscreen_logo.png`,
    'ios/Duedot/Images.xcassets/SplashScreenLogo.imageset/image@3x.png',
    'ios/Duedot/Images.xcassets/SplashScreenLogo.imageset/dark_image@3x.png',
  ])('%s is generated', (relativePath) => {
    expect(existsSync(join(outputDirectory, relativePath))).toBe(true);
  });

  test('the App Store icon is 1024 pixels square and has no alpha channel', () => {
    const png = readFileSync(
      join(
        outputDirectory,
        'ios/Duedot/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png',
      ),
    );
    // Offsets 16, 20 and 25 of a PNG hold its width, height and color type. Type 2 is RGB.
    expect([png.readUInt32BE(16), png.readUInt32BE(20), png[25]]).toEqual([1024, 1024, 2]);
  });

  test("the launcher's widget preview is assets/widget-preview.png", () => {
    const preview = readFileSync(
      join(outputDirectory, MAIN, 'res/drawable/monthwidget_preview.png'),
    );

    expect(preview.equals(readFileSync(join(PROJECT_ROOT, 'assets/widget-preview.png')))).toBe(
      true,
    );
  });
});
