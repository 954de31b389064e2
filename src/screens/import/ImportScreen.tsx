import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SubjectPicker } from '../../components/subject/SubjectPicker';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { List } from '../../components/ui/List';
import { Screen } from '../../components/ui/Screen';
import { Toggle } from '../../components/ui/Toggle';
import { space } from '../../config/theme';
import type { ScreenProps } from '../../types/navigation';
import { countOf } from '../../utils/format';
import { FileCard } from './FileCard';
import { FilingFields } from './FilingFields';
import { useFiling } from './useFiling';
import { useImport } from './useImport';

export function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactNode {
  const queue = useImport();
  const filing = useFiling();
  const [choosing, setChoosing] = useState(false);
  const { previews, ready, busy } = queue;
  const chooseSubject = (): void => setChoosing(true);

  async function importReady(): Promise<void> {
    if ((await queue.importReady(filing.of)) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function nextStep(): { label: string; onPress(): unknown } {
    if (ready.length === 0) {
      return {
        label: previews.length ? 'Choose other files' : 'Choose files',
        onPress: queue.pick,
      };
    }
    return ready.every(preview => filing.of(preview).subjectCode)
      ? { label: `Import ${countOf(ready.length, 'recording')}`, onPress: importReady }
      : { label: 'Choose a subject', onPress: chooseSubject };
  }

  return (
    <Screen
      title="Import"
      subtitle={
        previews.length ? `${ready.length} of ${countOf(previews.length, 'file')} ready` : undefined
      }
      leading="close"
      scroll={previews.length === 0}
      actions={
        ready.length > 0 && <IconButton icon="plus" label="Add files" onPress={queue.pick} />
      }
      footer={<Button kind="main" disabled={busy} {...nextStep()} />}
    >
      {previews.length === 0 ? (
        <EmptyState
          icon="tray-arrow-down"
          title="Bring in recordings"
          message="Mimetry reads its own CSV and JSON, Live Link Face, and any CSV with the same locations, such as MediaPipe’s. Each may last up to 10 minutes. You see a preview before anything is stored."
        />
      ) : (
        <List
          data={previews}
          ListHeaderComponent={
            ready.length === 0 ? null : (
              <View style={styles.choices}>
                <FilingFields previews={ready} filing={filing} onChooseSubject={chooseSubject} />
                {ready.length > 1 && (
                  <Toggle
                    label="Swap left and right in every file"
                    value={ready.every(({ options }) => options.swapSides)}
                    onChange={swapSides => queue.readAgain(ready, { swapSides })}
                  />
                )}
              </View>
            )
          }
          renderItem={({ item }) => <FileCard preview={item} queue={queue} filing={filing} />}
        />
      )}
      {choosing && (
        <SubjectPicker
          onChoose={({ code }) => filing.change({ subjectCode: code })}
          onClose={() => setChoosing(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ choices: { gap: space.sm, paddingBottom: space.lg } });
