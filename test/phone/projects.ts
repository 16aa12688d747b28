import { XcodeProject } from '@bacons/xcode';
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { parse as parsePlist } from 'plist';
import { ROOT } from '../../bench/harness/paths';
import { captured, filesIn, IOS_FOLDER, KOTLIN_FOLDER, textOf } from './tools';

const FONTS = path.join(ROOT, 'assets/fonts');
const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';

/** Android recreates the activity for each of these that `android:configChanges` lacks. */
const CONFIGURATION_CHANGES = [
  'assetsPaths',
  'colorMode',
  'density',
  'fontScale',
  'fontWeightAdjustment',
  'grammaticalGender',
  'keyboard',
  'keyboardHidden',
  'layoutDirection',
  'locale',
  'mcc',
  'mnc',
  'navigation',
  'orientation',
  'screenLayout',
  'screenSize',
  'smallestScreenSize',
  'touchscreen',
  'uiMode',
];

export function checkAndroidProject() {
  const manifest = textOf(MAIN_MANIFEST);
  assert.ok(!manifest.includes('INTERNET'), 'The release asks for the network');
  for (const name of captured(manifest, /android:name="\.([\w.]+)"/g)) {
    const file = `${path.join(ROOT, KOTLIN_FOLDER, ...name.split('.'))}.kt`;
    assert.ok(existsSync(file), `The manifest names ${name}, which is missing`);
  }
}

export function checkConfigurationChanges() {
  const [attribute] = captured(
    textOf(MAIN_MANIFEST),
    /android:configChanges="(.*?)"/g,
  );
  assert.deepEqual(attribute.split('|').sort(), CONFIGURATION_CHANGES);
}

export function checkPredictiveBackDisabled() {
  assert.ok(
    textOf(MAIN_MANIFEST).includes(
      'android:enableOnBackInvokedCallback="false"',
    ),
    'React Navigation requires android:enableOnBackInvokedCallback="false"',
  );
}

export function checkDebugManifests() {
  for (const buildType of ['debug', 'debugOptimized']) {
    const manifestPath = `android/app/src/${buildType}/AndroidManifest.xml`;
    assert.ok(
      textOf(manifestPath).includes('android.permission.INTERNET'),
      `${manifestPath} lacks the INTERNET permission, which Metro needs`,
    );
  }
}

export function checkXcodeProject() {
  const project = XcodeProject.open(
    path.join(ROOT, 'ios/Padloft.xcodeproj/project.pbxproj'),
  );
  const app = project.rootObject.getMainAppTarget('ios')!;
  const [sources, resources] = [
    app.getSourcesBuildPhase(),
    app.getResourcesBuildPhase(),
  ].map(phase =>
    phase.props.files.map(file => file.props.fileRef.getRealPath()).sort(),
  );

  const onDisk = ['.swift', '.mm'].flatMap(end => filesIn(IOS_FOLDER, end));
  assert.deepEqual(sources, onDisk.sort());
  assert.deepEqual(resources.filter(existsSync), resources);
  assert.ok(resources.includes(FONTS), 'The fonts are not copied into the app');

  const info = parsePlist(textOf(`${IOS_FOLDER}/Info.plist`));
  const fonts = filesIn(FONTS, '.ttf').map(font => path.basename(font));
  assert.deepEqual(
    info.UIAppFonts,
    fonts.map(font => `fonts/${font}`),
  );
  assert.ok(
    info.UIApplicationSceneManifest,
    'The iOS 27 SDK requires a scene manifest',
  );

  const privacyPath = path.join(ROOT, IOS_FOLDER, 'PrivacyInfo.xcprivacy');
  assert.ok(
    resources.includes(privacyPath),
    `${privacyPath} is not a resource`,
  );
  const privacy = parsePlist(textOf(privacyPath));
  assert.equal(privacy.NSPrivacyTracking, false);
}

/** `AppWindow` finds this class by name, so a rename in React Native would not fail the build. */
export function checkModalControllerName() {
  const [className] = captured(
    textOf(`${IOS_FOLDER}/AppWindow.swift`),
    /"(RCT\w+)"/g,
  );
  const [headerPath] = filesIn(
    'node_modules/react-native/React',
    `${path.sep}${className}.h`,
  );
  assert.ok(
    textOf(headerPath).includes(`@interface ${className} : UIViewController`),
    `${headerPath} does not declare the view controller ${className}`,
  );
}
