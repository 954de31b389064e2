import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, ButtonRow } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { sideQuestion } from '../../domain/assessment/wording';
import { otherSide, type Side } from '../../domain/locations';
import { hasUncheckedSides } from '../../domain/progress/visits';
import { useDatabase } from '../../hooks/useDatabase';
import { useServices } from '../../hooks/useServices';
import { changeAssessment } from '../../services/database/assessments';
import { saveSubject } from '../../services/database/subjects';
import type { AssessmentResults } from '../../types/model/assessment';

export function SideQuestion({
  results,
  side,
}: {
  results: AssessmentResults;
  side: Side;
}): ReactNode {
  const { id, subject } = results;
  const db = useDatabase();
  const { navigate } = useNavigation();
  const other = otherSide(side);
  const unchecked = useServices().tracker.needsSideCheck && hasUncheckedSides(results);
  const cause = unchecked
    ? 'This phone’s left and right are unchecked, so check them first.'
    : 'Left and right are the subject’s own.';
  return (
    <Notice
      tone="warning"
      title="Is the affected side correct?"
      message={`${sideQuestion(side)} ${cause}`}
    >
      {unchecked && (
        <Button label="Check this phone’s sides" onPress={() => navigate('SideCheck')} />
      )}
      <ButtonRow>
        <Button
          label={`Keep ${side}`}
          grow={1}
          onPress={() => changeAssessment(db, id, { confirmedSide: side })}
        />
        <Button
          label={`Change to ${other}`}
          grow={1}
          onPress={() => saveSubject(db, { ...subject, affectedSide: other }, subject)}
        />
      </ButtonRow>
    </Notice>
  );
}
