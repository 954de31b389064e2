import { useMemo, useState, type ReactNode } from 'react';
import { FigureTable } from '../../components/charts/FigureTable';
import { SitePicker } from '../../components/charts/SitePicker';
import { TakeChart } from '../../components/charts/TakeChart';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { findRepetitions } from '../../domain/measures/repetitions';
import { eachRepetitionRows, repetitionRows } from '../../domain/measures/tables';
import { countOf } from '../../utils/format';
import { Explanations } from './Explanations';
import { columnsOf, type PanelProps } from './panel';
import { Unreadable } from './Unreadable';

const PAGE = 20;

export function Repetitions({ take, site, onChooseSite }: PanelProps): ReactNode {
  const [listed, setListed] = useState(PAGE);
  const found = useMemo(() => findRepetitions(take, site.indices), [take, site]);
  const picker = <SitePicker site={site} onChoose={onChooseSite} />;
  if (typeof found === 'string') {
    return (
      <>
        {picker}
        <Unreadable reason={found} tracker={take.tracker} />
      </>
    );
  }
  const { each } = found[0];
  const columns = columnsOf(site);
  return (
    <>
      {picker}
      {each.length > 0 ? (
        <Card>
          <FigureTable
            label={countOf(each.length, 'repetition')}
            columns={columns}
            rows={repetitionRows(found)}
          />
        </Card>
      ) : (
        <Notice
          title="No repetition found"
          message="A repetition rises from rest and falls again. Try another location."
        />
      )}
      <Card>
        <TakeChart take={take} site={site} marks={each} />
      </Card>
      {each.length > 1 && (
        <Card title="Each repetition">
          <FigureTable
            label="Size and speed"
            columns={columns}
            rows={eachRepetitionRows(found).slice(0, listed)}
          />
          {each.length > listed && (
            <Button label="Show more" onPress={() => setListed(2 * listed)} />
          )}
        </Card>
      )}
      <Explanations terms={['Repetitions']} />
    </>
  );
}
