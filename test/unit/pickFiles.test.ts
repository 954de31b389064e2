import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { unlink } from 'react-native-fs';
import { pickFiles } from '../../src/services/phone/pickFiles';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(async () => [{ status: 'success', localUri: 'file:///cache/a/picked' }]),
}));
jest.mock('react-native-fs', () => ({
  stat: async () => ({ size: 3 }),
  read: async () => 'dE1z',
  unlink: jest.fn(),
}));
jest.mock('../../specs/NativeFileSliceIOS', () => null);

beforeEach(() => jest.clearAllMocks());

async function picking(uri, type) {
  pick.mockResolvedValue([{ uri, type, name: 'take', size: 3 }]);
  return (await pickFiles({ multiple: true }))[0];
}

test('a picked table is read from its copy', async () => {
  const file = await picking('content://take', 'text/csv');
  expect(Buffer.from(await file.read(0, 3)).toString()).toBe('tMs');
  expect(unlink).not.toHaveBeenCalled();
});

test('on Android a picked video is never copied', async () => {
  const file = await picking('content://take', 'video/quicktime');
  expect(keepLocalCopy).not.toHaveBeenCalled();
  await expect(file.read(0, 3)).rejects.toThrow('no pictures or videos');
});

test('on iOS the picker’s own copy of a picture is removed at once', async () => {
  await picking('file:///tmp/Inbox/thumbnail.jpg', 'image/jpeg');
  expect(unlink.mock.calls).toEqual([['/cache/a/picked']]);
});
