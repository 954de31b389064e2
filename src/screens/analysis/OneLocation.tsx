import { useMemo, type ReactNode } from 'react';
import { FigureTable } from '../../components/charts/FigureTable';
import { SitePicker } from '../../components/charts/SitePicker';
import { TakeChart } from '../../components/charts/TakeChart';
import { Card } from '../../components/ui/Card';
import { summariseSite, whyEmpty } from '../../domain/measures/ranking';
import { statisticRows } from '../../domain/measures/tables';
import { trackedFrames } from '../../domain/measures/trace';
import { useSubjectQuery } from '../../store/queries/subjects';
import { Explanations } from './Explanations';
import { columnsOf, type PanelProps } from './panel';
import { SymmetryHeadline } from './SymmetryHeadline';
import { Unreadable } from './Unreadable';

export function OneLocation({ recording, take, site, onChooseSite }: PanelProps): ReactNode {
  const subject = useSubjectQuery(recording.subjectId).data;
  const summary = useMemo(() => summariseSite(trackedFrames(take), site), [take, site]);
  const reason = whyEmpty(summary);
  return (
    <>
      <SitePicker site={site} onChoose={onChooseSite} />
      {reason ? (
        <Unreadable reason={reason} tracker={take.tracker} />
      ) : (
        <>
          <SymmetryHeadline summary={summary} />
          <Card>
            <TakeChart take={take} site={site} affectedSide={subject?.affectedSide} />
          </Card>
          <Card>
            <FigureTable
              label="Statistics"
              columns={columnsOf(site)}
              rows={statisticRows(summary.statistics)}
            />
          </Card>
          <Explanations terms={['Movement balance', 'Symmetry index', 'Chart']} />
        </>
      )}
    </>
  );
}
