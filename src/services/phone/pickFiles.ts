import { fromBase64 } from '@exodus/bytes/base64.js';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { read, stat, unlink } from 'react-native-fs';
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

/** Live Link Face keeps a video of the face beside each CSV, so one is easily picked with it. */
async function refusePicture(uri: string, name: string, sizeBytes: number): Promise<PickedFile> {
  if (uri.startsWith('file:')) {
    // iOS's picker has already made a copy, which this moves.
    await unlink(await copyToCache(uri));
  }
  const refusal = new Error('Mimetry takes no pictures or videos');
  return { name, sizeBytes, read: () => Promise.reject(refusal) };
}

async function openPicked(picked: DocumentPickerResponse): Promise<PickedFile> {
  const { uri, size, type } = picked;
  const name = picked.name ?? 'Unnamed file';
  if (/^(image|video)\//.test(type ?? '')) {
    return refusePicture(uri, name, size ?? 1);
  }
  // On Android the picker refuses to copy an empty file.
  const path = size === 0 ? null : await copyToCache(uri);
  const sizeBytes = path ? (await stat(path)).size : 0;
  return {
    name,
    sizeBytes,
    async read(offset, length) {
      const count = Math.min(length, sizeBytes - offset);
      return fromBase64(path && count > 0 ? await readBase64(path, count, offset) : '');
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
