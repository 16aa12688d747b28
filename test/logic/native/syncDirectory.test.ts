import type * as Picker from '@react-native-documents/picker';
import { createNativeSyncDirectory } from '../../../drivers/native/syncDirectory';
import { MemoryKeyValues } from '../../support/storage/MemoryKeyValues';

const PICKER_RESPONSE = {
  uri: 'file:///Music/',
  bookmarkStatus: 'success',
  bookmark: 'Ym9va21hcms=',
};

function createDirectory(pickDirectory: () => Promise<object>) {
  const nativeModule = {
    listEntries: jest.fn(async () => []),
    readFile: jest.fn(async () => 'AP8='),
    writeFile: jest.fn(async () => {}),
  };
  const picker = {
    pickDirectory,
    isErrorWithCode: (error: object) => 'code' in error,
    errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  } as unknown as typeof Picker;
  const directory = createNativeSyncDirectory({
    nativeModule,
    picker,
    keyValues: new MemoryKeyValues(),
  });
  return { directory, nativeModule };
}

test.each([
  'file:///private/var/mobile/CloudDocs/My%20Music/',
  'content://com.android.externalstorage.documents/tree/primary%3AMy%20Music',
])('pickDirectory derives the name from %s', async uri => {
  const { directory } = createDirectory(async () => ({
    ...PICKER_RESPONSE,
    uri,
  }));
  expect(await directory.pickDirectory()).toBe('My Music');
});

test('pickDirectory resolves with null on cancellation', async () => {
  const { directory } = createDirectory(() =>
    Promise.reject({ code: 'OPERATION_CANCELED' }),
  );
  expect(await directory.pickDirectory()).toBeNull();
});

test('pickDirectory rejects without long-term access', async () => {
  const { directory } = createDirectory(async () => ({
    bookmarkStatus: 'error',
    bookmarkError: 'denied',
  }));
  await expect(directory.pickDirectory()).rejects.toMatchObject({
    code: 'storage',
  });
});

test('writeFile passes the stored bookmark and base64', async () => {
  const { directory, nativeModule } = createDirectory(
    async () => PICKER_RESPONSE,
  );
  await directory.pickDirectory();
  await directory.writeFile('a/b', Uint8Array.of(0, 255));
  expect(nativeModule.writeFile).toHaveBeenCalledWith(
    PICKER_RESPONSE.bookmark,
    'a/b',
    'AP8=',
  );
});

test('readFile decodes base64', async () => {
  const { directory } = createDirectory(async () => PICKER_RESPONSE);
  await directory.pickDirectory();
  expect(await directory.readFile('a/b')).toEqual(Uint8Array.of(0, 255));
});
