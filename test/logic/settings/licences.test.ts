import fs from 'node:fs';
import path from 'node:path';
import licences from '../../../assets/licences.json';
import { ROOT } from '../../../bench/harness/paths';
import { dependencies } from '../../../package.json';
import { collectLicences } from '../../licences/collectLicences';

test('assets/licences.json equals the output of `npm run licences`', () => {
  expect(licences).toEqual(collectLicences());
});

test('the list includes every direct dependency', () => {
  expect(licences.map(entry => entry.name)).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});

test('the list includes every library that React Native’s podspecs download', () => {
  const podNames = fs
    .readdirSync(
      path.join(ROOT, 'node_modules/react-native/third-party-podspecs'),
    )
    .flatMap(fileName => /^(?:RCT-)?(\w+)\.podspec$/.exec(fileName)?.[1] ?? [])
    .filter(podName => podName !== 'ReactNativeDependencies');
  const libraryNames = licences.map(({ name }) =>
    name.replace(/-| \(in the phone app\)/g, '').toLowerCase(),
  );
  expect(libraryNames).toEqual(
    expect.arrayContaining(podNames.map(podName => podName.toLowerCase())),
  );
});

test('every entry names its licence', () => {
  expect(licences.filter(entry => !entry.licence)).toEqual([]);
});
