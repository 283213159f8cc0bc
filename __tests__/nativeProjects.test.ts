import { readFileSync } from 'node:fs';
import { expect, test } from '@jest/globals';

function readActivityElement() {
  const manifest = readFileSync(
    'android/app/src/main/AndroidManifest.xml',
    'utf8',
  );
  return /<activity[^>]*>/.exec(manifest)[0];
}

test('the Android activity supports picture-in-picture', () => {
  expect(readActivityElement()).toContain(
    'android:supportsPictureInPicture="true"',
  );
});

test('the Android activity survives being resized into the floating window', () => {
  const [, configChanges] = /configChanges="(.*?)"/.exec(readActivityElement());

  expect(configChanges.split('|')).toEqual(
    expect.arrayContaining([
      'screenSize',
      'smallestScreenSize',
      'screenLayout',
      'orientation',
    ]),
  );
});

test('Info.plist names the scene delegate that Expo exports', () => {
  const [, className] = /UISceneDelegateClassName<\/key>\s*<string>(\w+)/.exec(
    readFileSync('ios/Rehang/Info.plist', 'utf8'),
  );

  expect(
    readFileSync(
      'node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift',
      'utf8',
    ),
  ).toContain(`@objc(${className})`);
});
