import assert from 'node:assert/strict';
import { parse as parsePlist } from 'plist';
import { IOS_FOLDER, textOf } from './tools';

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
