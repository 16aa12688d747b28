import assert from 'node:assert/strict';
import { parse as parsePlist } from 'plist';
import { IOS_FOLDER, textOf } from './tools';

/** AirDrop requires `public.content`, and the Files app requires `public.data`. */
const REQUIRED_SUPERTYPES = ['public.content', 'public.data'];

function readInfoPlist() {
  return parsePlist(textOf(`${IOS_FOLDER}/Info.plist`));
}

export function checkStatusBarAppearance() {
  assert.equal(
    readInfoPlist().UIViewControllerBasedStatusBarAppearance,
    true,
    'statusBarStyle requires UIViewControllerBasedStatusBarAppearance to be true',
  );
}

export function checkDocumentTypes() {
  const info = readInfoPlist();
  const declarations = [
    ...info.UTExportedTypeDeclarations,
    ...info.UTImportedTypeDeclarations,
  ];
  for (const { UTTypeIdentifier, UTTypeConformsTo } of declarations) {
    for (const supertype of REQUIRED_SUPERTYPES) {
      assert.ok(
        UTTypeConformsTo.includes(supertype),
        `${UTTypeIdentifier} does not conform to ${supertype}`,
      );
    }
  }
}
