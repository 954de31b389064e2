import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { layout } from '../../components/ui/layout';
import { Text } from '../../components/ui/Text';
import { space } from '../../config/theme';
import type { Preview } from '../../services/import/previewFiles';
import { FileFacts } from './FileFacts';
import { FileProblem } from './FileProblem';
import type { FilingChoices } from './useFiling';
import type { ImportQueue } from './useImport';

interface Props {
  preview: Preview;
  queue: ImportQueue;
  filing: FilingChoices;
}

const UNANSWERED = { timeUnit: undefined, rateHz: undefined, liveLinkHeader: undefined };

export function FileCard({ preview, queue, filing }: Props): ReactNode {
  const { name } = preview.file;
  const { timeUnit, rateHz, liveLinkHeader } = preview.options;
  return (
    <Card role="group" aria-label={name}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text variant="strong" level={2} numberOfLines={3}>
            {name}
          </Text>
          {preview.problem === null && (
            <Text variant="small" colour="secondary">
              {preview.formatName}
            </Text>
          )}
        </View>
        <IconButton
          bare
          icon="close"
          label={`Remove ${name}`}
          disabled={queue.busy}
          style={styles.remove}
          onPress={() => queue.remove(preview)}
        />
      </View>
      {preview.problem === null ? (
        <FileFacts preview={preview} queue={queue} filing={filing} />
      ) : (
        <FileProblem problem={preview.problem} queue={queue} />
      )}
      {Boolean(timeUnit ?? rateHz ?? liveLinkHeader) && (
        <Button label="Change my answer" onPress={() => queue.readAgain([preview], UNANSWERED)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ remove: { alignSelf: 'flex-start', margin: -space.sm } });
