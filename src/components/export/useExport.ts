import { useLongWork } from '../../hooks/useLongWork';
import { useServices } from '../../hooks/useServices';
import type { OutgoingFile } from '../../services/files/files';
import type { Work } from '../../utils/work';

type WriteAndShare = (
  label: string,
  write: (work: Work) => Promise<OutgoingFile[]>,
) => Promise<void>;

/** Writes the files under the progress pill, and opens the system's share sheet. */
export function useExport(onClose: () => void): WriteAndShare {
  const { files } = useServices();
  const { run } = useLongWork();
  return async (label, write) => {
    const written = await run(label, write);
    if (written) {
      await files.share(written);
      // Only now: on iOS the share sheet stands on ours, and would close with it.
      onClose();
    }
  };
}
