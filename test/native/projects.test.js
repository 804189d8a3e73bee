/** Names that JavaScript and the native projects share, which no compiler checks. */
import { existsSync, readdirSync, readFileSync } from 'node:fs';

import app from '../../app.json';
import { version } from '../../package.json';
import { createPhoneModule } from './support/phone.js';

const ANDROID = 'android/app/src/main';
const FONTS =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts';

const read = path => readFileSync(path, 'utf8');
const kotlin = name => read(`${ANDROID}/java/org/shellnod/app/${name}.kt`);
const found = (pattern, text) =>
  [...text.matchAll(pattern)].map(match => match[1]);
const inAdapter = (name, pattern) =>
  read(`src/native/${name}.js`).match(pattern)[1];

test('both projects start the component that index.js registers', () => {
  expect(kotlin('MainActivity')).toContain(`String = "${app.name}"`);
  expect(read('ios/Shellnod/SceneDelegate.swift')).toContain(
    `withModuleName: "${app.name}"`,
  );
});

test('the Kotlin module has the name and methods that the adapters call', () => {
  const name = inAdapter('android', /NativeModules\.(\w+)/);
  const source = kotlin('PhoneModule');
  expect(source).toContain(`NAME = "${name}"`);
  expect(found(/@ReactMethod\s+fun (\w+)/g, source)).toEqual(
    Object.keys(createPhoneModule()),
  );
});

test('the foreground service runs the task that JavaScript registers', () => {
  const task = inAdapter('backgroundTask', /TASK = '(\w+)'/);
  expect(kotlin('ListeningTask')).toContain(`"${task}"`);
});

test("the notifications' icon is among Android's resources", () => {
  const icon = inAdapter('notificationContent', /smallIcon: '(\w+)'/);
  expect(existsSync(`${ANDROID}/res/drawable/${icon}.xml`)).toBe(true);
});

test('iOS loads the icon font', () => {
  const listed = found(/<string>(.+\.ttf)</g, read('ios/Shellnod/Info.plist'));
  expect(listed).toEqual(readdirSync(FONTS));
});

test("iOS has package.json's version, for debug and release", () => {
  const project = read('ios/Shellnod.xcodeproj/project.pbxproj');
  expect(found(/MARKETING_VERSION = (.+);/g, project)).toEqual([
    version,
    version,
  ]);
});
