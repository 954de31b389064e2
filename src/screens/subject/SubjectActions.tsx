import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StudyExportSheet } from '../../components/export/StudyExportSheet';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { layout } from '../../components/ui/layout';
import { useCanTrack } from '../../hooks/useCanTrack';
import type { Subject } from '../../types/model/subject';
import { MoreSheet } from './MoreSheet';

interface Props {
  subject: Subject;
  /** The main action is a grading, as it always is on a device that cannot track. */
  grading: boolean;
}

export function SubjectActions({ subject, grading }: Props): ReactNode {
  const navigation = useNavigation();
  const canTrack = useCanTrack();
  const [sheet, setSheet] = useState<'more' | 'export'>();
  const close = (): void => setSheet(undefined);
  const assessing = canTrack && !grading;
  const scope = { subjectId: subject.id };
  return (
    <View style={layout.row}>
      <Button
        kind="main"
        label={assessing ? 'Start assessment' : 'New grading'}
        style={layout.fill}
        onPress={() => navigation.navigate(assessing ? 'Assessment' : 'Grading', scope)}
      />
      <IconButton icon="dots-horizontal" label="More actions" onPress={() => setSheet('more')} />
      {sheet === 'more' && (
        <MoreSheet
          subject={subject}
          canTrack={canTrack}
          onExport={() => setSheet('export')}
          onClose={close}
        />
      )}
      <StudyExportSheet scope={scope} visible={sheet === 'export'} onClose={close} />
    </View>
  );
}
