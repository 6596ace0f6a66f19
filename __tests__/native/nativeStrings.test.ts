import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { ROOT, parsePlist, readText, readXml } from './projectFiles';

const RES = 'android/app/src/main/res';
const SHOWN_KEYS = ['CFBundleDisplayName', 'NSBluetoothAlwaysUsageDescription'];

const catalog = JSON.parse(readText('ios/SmartCompanion/InfoPlist.xcstrings'));

const iosTexts = (key: string) =>
  Object.fromEntries(
    Object.entries(catalog.strings[key].localizations).map(([language, { stringUnit }]) => [
      language,
      stringUnit.value,
    ]),
  );

/** values is the source language, values-de is de, and values-b+zh+Hans is zh-Hans. */
const languageOf = (folder: string) =>
  folder.replace(/^values-?(b\+)?/, '').replace(/\+|-r/g, '-') || catalog.sourceLanguage;

test('Android and iOS have the same name for the app, in the same languages', () => {
  const androidNames = readdirSync(path.join(ROOT, RES))
    .filter(folder => existsSync(path.join(ROOT, RES, folder, 'strings.xml')))
    .map(folder => [
      languageOf(folder),
      readXml(`${RES}/${folder}/strings.xml`).children.find(
        ({ attributes }) => attributes.name === 'app_name',
      )?.text,
    ]);
  expect(Object.fromEntries(androidNames)).toEqual(iosTexts('CFBundleDisplayName'));
});

test.each(SHOWN_KEYS)('%s is in every language, and matches Info.plist', key => {
  const texts = iosTexts(key);
  expect(Object.keys(texts).sort()).toEqual(Object.keys(iosTexts(SHOWN_KEYS[0])).sort());
  expect(texts[catalog.sourceLanguage]).toBe(
    parsePlist(readText('ios/SmartCompanion/Info.plist'))[key],
  );
});
