import { isSameTake } from '../../domain/formats/likeness';
import type { RecordingWithSubject } from '../../types/model/recording';
import type { PickedFile } from '../files/files';
import type { Preview } from './previewFiles';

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
