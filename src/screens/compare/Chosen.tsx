import { useState, type ReactNode } from 'react';
import { Button, ButtonRow } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Loaded } from '../../components/ui/Loaded';
import { LETTERS, mapBoth, type Both } from '../../domain/comparison/choices';
import { Comparison } from './Comparison';
import { Slot } from './Slot';
import { useTwoTakes } from './useTwoTakes';
import { VisitPicker } from './VisitPicker';

interface Props {
  subjectId: string;
  /** The recordings shown until the user chooses. */
  suggested: Both<string | undefined>;
}

/** Holds the choice of A and B, and compares them once both have loaded. */
export function Chosen({ subjectId, suggested }: Props): ReactNode {
  const [chosenIds, setIds] = useState<Props['suggested']>();
  const [choosing, setChoosing] = useState<0 | 1>();
  const ids = chosenIds ?? suggested;
  const query = useTwoTakes(ids);
  const { recordings, missing } = query;
  return (
    <>
      <ButtonRow>
        {mapBoth(recordings, (recording, at) => (
          <Slot
            key={at}
            letter={LETTERS[at]}
            recording={recording}
            onPress={() => setChoosing(at)}
          />
        ))}
      </ButtonRow>
      {missing === undefined ? (
        <Loaded query={query}>{opened => <Comparison opened={opened} onShow={setIds} />}</Loaded>
      ) : (
        <EmptyState
          icon="compare-horizontal"
          title={ids[missing] ? `${LETTERS[missing]} has been deleted` : 'Choose two to compare'}
          message="Any two recordings or assessments will do, of one subject or of two."
        >
          <Button
            kind="main"
            label={`Choose ${LETTERS[missing]}`}
            onPress={() => setChoosing(missing)}
          />
        </EmptyState>
      )}
      {choosing !== undefined && (
        <VisitPicker
          letter={LETTERS[choosing]}
          firstSubjectId={recordings[choosing]?.subjectId ?? subjectId}
          chosenIds={ids}
          step={recordings[1 - choosing]?.step ?? null}
          onChoose={id => setIds(mapBoth(ids, (kept, at) => (at === choosing ? id : kept)))}
          onClose={() => setChoosing(undefined)}
        />
      )}
    </>
  );
}
