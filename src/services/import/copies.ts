import { isSameTake } from '../../domain/formats/likeness';
import type { RecordingWithSubject } from '../../types/model/recording';
import type { PickedFile } from '../files/files';
import type { Preview, Readable } from './previewFiles';

/** By the id of each file that repeats something: the stored recording, or the earlier file. */
export function findCopies(previews: Preview[]): Map<string, RecordingWithSubject | PickedFile> {
  const readable = previews.filter(preview => preview.problem === null);
  const copies = new Map<string, RecordingWithSubject | PickedFile>();
  for (const { id, original, likeness, frameCount } of readable) {
    const first = readable.find(
      other => other.frameCount === frameCount && isSameTake(other.likeness, likeness),
    );
    const repeated = original ?? (first?.id === id ? null : first?.file);
    if (repeated) {
      copies.set(id, repeated);
    }
  }
  return copies;
}

/** The list without a file that has been stored. Its copies now repeat that recording. */
export function afterImport(
  previews: Preview[],
  imported: Readable,
  original: RecordingWithSubject,
): Preview[] {
  return previews
    .filter(({ id }) => id !== imported.id)
    .map(other =>
      other.problem === null && isSameTake(other.likeness, imported.likeness)
        ? { ...other, original }
        : other,
    );
}
