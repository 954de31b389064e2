import type { Files, OutgoingFile } from '../files/files';

/** Makes a file to share. One that fails or is cancelled half-way is removed. */
export async function writeOutgoing(
  files: Files,
  name: string,
  fill: (file: OutgoingFile) => Promise<void>,
): Promise<OutgoingFile> {
  const file = await files.create(name);
  try {
    await fill(file);
    return file;
  } catch (cause) {
    await file.remove();
    throw cause;
  }
}
