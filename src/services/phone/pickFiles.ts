import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { toByteArray } from 'base64-js';
import { read, stat } from 'react-native-fs';
import FileSlice from '../../../specs/NativeFileSliceIOS';
import type { PickedFile } from '../files/files';

/** The picker puts each copy in a new cache folder with a name like this. */
export const COPY_FOLDER = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

const readBase64 = (path: string, length: number, offset: number): Promise<string> =>
  FileSlice ? FileSlice.read(path, length, offset) : read(path, length, offset, 'base64');

async function copyToCache(uri: string): Promise<string> {
  // A plain name, because react-native-fs reads a path as a URI.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  return decodeURIComponent(copy.localUri.replace('file://', ''));
}

async function openPicked({ uri, name, size }: DocumentPickerResponse): Promise<PickedFile> {
  // On Android the picker refuses to copy an empty file.
  const path = size === 0 ? null : await copyToCache(uri);
  const sizeBytes = path ? (await stat(path)).size : 0;
  return {
    name: name ?? 'Unnamed file',
    sizeBytes,
    async read(offset, length) {
      const count = Math.min(length, sizeBytes - offset);
      return toByteArray(path && count > 0 ? await readBase64(path, count, offset) : '');
    },
  };
}

export async function pickFiles({ multiple }: { multiple: boolean }): Promise<PickedFile[]> {
  try {
    return await Promise.all((await pick({ allowMultiSelection: multiple })).map(openPicked));
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return [];
    }
    throw error;
  }
}
