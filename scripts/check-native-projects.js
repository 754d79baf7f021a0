// Reads the Xcode and Gradle projects for what would stop a build or a launch.
import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import plist from 'plist';

const mobile = path.join(import.meta.dirname, '../packages/mobile');
const read = (...parts) => readFileSync(path.join(mobile, ...parts), 'utf8');

export const HERMES_FOLDER =
  { darwin: 'osx-bin', win32: 'win64-bin' }[process.platform] ?? 'linux64-bin';

const info = plist.parse(read('ios/SydneyTransit/Info.plist'));
const project = read('ios/SydneyTransit.xcodeproj/project.pbxproj');

/** Every path by which a native project reaches out of its own folder. */
function checkPaths() {
  const projects = [
    ['android', 'settings.gradle'],
    ['android/app', 'build.gradle'],
    ['ios', 'SydneyTransit.xcodeproj/project.pbxproj'],
    ['ios', 'Podfile'],
  ];
  for (const [folder, file] of projects) {
    const paths = read(folder, file).match(/(?<=["'])\.\.\/[^"']+/g);
    assert(paths, `${folder}/${file} names no path`);
    for (const named of paths) {
      const target = path.join(
        mobile,
        folder,
        named.replace('%OS-BIN%', HERMES_FOLDER)
      );
      assert(existsSync(target), `${folder}/${file}: ${named} is missing`);
    }
  }
}

function checkFonts() {
  const fonts = readdirSync(path.join(mobile, 'src/assets/fonts')).filter(
    file => file.endsWith('.ttf')
  );
  for (const font of fonts) {
    assert(info.UIAppFonts.includes(font), `Info.plist lacks ${font}`);
    assert(project.includes(`${font} in Resources`), `Xcode lacks ${font}`);
  }
}

/** iOS 27 ends an app with no scene, and shows nothing of a window outside one. */
function checkScene() {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const file = `${scene.UISceneDelegateClassName.split('.').at(-1)}.swift`;
  assert(project.includes(`${file} in Sources */,`), `Xcode lacks ${file}`);
  assert.match(
    read('ios/SydneyTransit', file),
    /UIWindow\(windowScene:[^]*app\.window = [^]*startReactNative/
  );
  assert.doesNotMatch(
    read('ios/SydneyTransit/AppDelegate.swift'),
    /startReactNative/
  );
}

function checkXcode27() {
  assert.match(
    read('ios/Podfile'),
    /pods_project\.targets[^]*'IPHONEOS_DEPLOYMENT_TARGET'\] = /
  );
  const cli = read('package.json').match(/community\/cli": "(\d+\.\d+)/)[1];
  assert(Number(cli) >= 20.2, 'Before 20.2, run-ios finds no simulator');
}

function checkPermissions() {
  // The App Store wants the first key. The plain Always key would change the prompt.
  assert.deepEqual(
    Object.keys(info).filter(key => key.startsWith('NSLocation')),
    [
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]
  );
  const signed = [...project.matchAll(/CODE_SIGN_ENTITLEMENTS = (.+);/g)];
  assert.equal(signed.length, 2, 'Debug and Release each need entitlements');
  for (const [, file] of signed)
    assert(
      plist.parse(read('ios', file))[
        'com.apple.developer.usernotifications.time-sensitive'
      ],
      'Driving Focus would silence the stop timer'
    );
  assert.match(
    read('android/app/src/main/AndroidManifest.xml'),
    /SCHEDULE_EXACT_ALARM/
  );
}

export function checkNativeProjects() {
  checkPaths();
  checkFonts();
  checkScene();
  checkXcode27();
  checkPermissions();
}
