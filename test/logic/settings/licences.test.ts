import licences from '../../../assets/licences.json';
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

test('every entry names its licence', () => {
  expect(licences.filter(entry => !entry.licence)).toEqual([]);
});
