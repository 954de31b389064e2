import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { recordingSubtitle, recordingTitle } from '../../components/recording/describe';
import { Text } from '../../components/ui/Text';
import { Toggle } from '../../components/ui/Toggle';
import { space } from '../../config/theme';
import { describeUnmeasured } from '../../domain/formats/channels';
import { describeSides } from '../../domain/formats/describeSides';
import type { Readable } from '../../services/import/previewFiles';
import { formatDateTime, formatDuration } from '../../utils/format';
import { Remark } from './Remark';
import type { FilingChoices } from './useFiling';
import type { ImportQueue } from './useImport';

interface Props {
  preview: Readable;
  queue: ImportQueue;
  filing: FilingChoices;
}

function Fact({
  label,
  value,
  large,
}: {
  label: string;
  value: string;
  large?: boolean;
}): ReactNode {
  return (
    <View accessible>
      <Text variant="caption" colour="secondary">
        {label}
      </Text>
      <Text variant={large ? 'header' : 'small'}>{value}</Text>
    </View>
  );
}

export function FileFacts({ preview, queue, filing }: Props): ReactNode {
  const { frameCount, trackedCount, tracker, options } = preview;
  const repeated = queue.copies.get(preview.id);
  const own = filing.keepsLabels(preview) && filing.of(preview);
  return (
    <>
      {repeated && (
        <>
          <Remark
            tone="warning"
            message={
              'name' in repeated
                ? `This is the same recording as ${repeated.name}.`
                : `This recording is already here: ${recordingSubtitle(repeated)}.`
            }
          />
          <Toggle
            label="Import it again"
            value={queue.ready.includes(preview)}
            onChange={allowed => queue.allowCopy(preview, allowed)}
          />
        </>
      )}
      <View style={styles.figures}>
        <Fact large label="Length" value={formatDuration(preview.durationMs)} />
        <Fact large label="Rate" value={`${preview.sampleRateHz} Hz`} />
        <Fact large label="Frames" value={`${frameCount}`} />
        <Fact large label="Tracked" value={`${Math.floor((100 * trackedCount) / frameCount)}%`} />
      </View>
      {own && (
        <Fact
          label="Saved in the file"
          value={`${own.subjectCode} · ${formatDateTime(own.startedAt)} · ${recordingTitle(own)}`}
        />
      )}
      <Fact label="Missing from the file" value={describeUnmeasured(tracker)} />
      <Fact label="Sides" value={describeSides(preview)} />
      {preview.remarks.map(remark => (
        <Remark key={remark} tone="info" message={remark} />
      ))}
      <Toggle
        label="Swap left and right"
        value={options.swapSides ?? false}
        onChange={swapSides => queue.readAgain([preview], { swapSides })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.md,
  },
});
