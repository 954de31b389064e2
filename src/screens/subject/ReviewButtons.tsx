import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, ButtonRow } from '../../components/ui/Button';
import { useDatabase } from '../../hooks/useDatabase';
import { useLongWork } from '../../hooks/useLongWork';
import { useServices } from '../../hooks/useServices';
import type { Subject } from '../../types/model/subject';

export function ReviewButtons({ subject }: { subject: Subject }): ReactNode {
  const navigation = useNavigation();
  const db = useDatabase();
  const { files } = useServices();
  const { run } = useLongWork();

  async function report(): Promise<unknown> {
    const file = await run('Making the report', async work => {
      // The PDF and font libraries are large, so they are first evaluated here and not at launch.
      const { writeReport } = await import('../../services/report/writeReport');
      return writeReport(db, files, subject, work);
    });
    return file && files.share([file]);
  }

  return (
    <ButtonRow>
      <Button
        icon="compare-horizontal"
        label="Compare"
        grow={1}
        onPress={() => navigation.navigate('Compare', { subjectId: subject.id })}
      />
      <Button icon="file-document-outline" label="Report" grow={1} onPress={report} />
    </ButtonRow>
  );
}
