import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { layout } from '../../components/ui/layout';
import { Screen } from '../../components/ui/Screen';
import { Tabs } from '../../components/ui/Tabs';
import { Text } from '../../components/ui/Text';
import type { AssessmentStep } from '../../domain/expressions';
import { SIDE_NAMES } from '../../domain/locations';
import { NON_AFFILIATION } from '../../domain/statements';
import { SECTIONS, SECTION_KEYS } from '../../domain/sunnybrook/form';
import { nextUnscored, type GradingDraft } from '../../domain/sunnybrook/grading';
import { unscoredCount } from '../../domain/sunnybrook/scores';
import { useTextRoom } from '../../hooks/useTextScale';
import type { Recording } from '../../types/model/recording';
import type { Subject } from '../../types/model/subject';
import { shortCode } from '../../utils/shortCode';
import { DetailsCard } from './DetailsCard';
import { ReplayButton } from './ReplayButton';
import { RestingSection } from './RestingSection';
import { ScaleSection } from './ScaleSection';
import { ScalesSheet } from './ScalesSheet';
import { SideAndDate } from './SideAndDate';
import { Tally } from './Tally';
import { useGradingForm } from './useGradingForm';

export const GRADING_TITLE = 'Sunnybrook grading';

interface Props {
  subject: Subject;
  /** The subject's, newest first. */
  recordings: Recording[];
  draft: GradingDraft;
  gradingId?: string;
}

export function GradingForm({ subject, recordings, draft, gradingId }: Props): ReactNode {
  const { control, section, setSection, save, remove } = useGradingForm(
    subject.id,
    draft,
    gradingId,
  );
  const [explaining, setExplaining] = useState(false);
  const [restingScores, voluntaryScores, synkinesisScores, side, recordingId] = useWatch({
    control,
    name: ['restingScores', 'voluntaryScores', 'synkinesisScores', 'gradedSide', 'recordingId'],
  });
  const scores = { restingScores, voluntaryScores, synkinesisScores };
  const next = nextUnscored(scores, section);
  const tabs = SECTION_KEYS.map(value => {
    return { value, label: SECTIONS[value].name, done: unscoredCount(scores, value) === 0 };
  });
  const recordingOf = (step: AssessmentStep): Recording | undefined =>
    recordings.find(each => each.assessmentId === draft.assessmentId && each.step === step);

  return (
    <Screen
      title={useTextRoom() < 340 ? 'Sunnybrook' : GRADING_TITLE}
      subtitle={`${side ? `${SIDE_NAMES[side]} side · ` : ''}${shortCode(subject.code)}`}
      leading="close"
      actions={
        <IconButton
          icon="information-outline"
          label="About the scales"
          onPress={() => setExplaining(true)}
        />
      }
      pinned={<Tabs tabs={tabs} value={section} onChoose={setSection} />}
      scrollKey={section}
      footer={
        <Tally scores={scores}>
          <ReplayButton
            label="Replay the recording"
            recording={recordings.find(({ id }) => id === recordingId)}
          />
          <Button
            kind="main"
            label={next ? `Next: ${SECTIONS[next].name}` : 'Save grading'}
            style={layout.fill}
            onPress={next ? () => setSection(next) : save}
          />
        </Tally>
      }
    >
      {section === 'resting' ? (
        <>
          <SideAndDate control={control} affectedSide={subject.affectedSide} />
          <RestingSection control={control} recording={recordingOf('rest')} />
        </>
      ) : (
        <ScaleSection control={control} scale={section} recordingOf={recordingOf} />
      )}
      <Text variant="caption" colour="secondary">
        {NON_AFFILIATION}
      </Text>
      <DetailsCard control={control} recordings={recordings} />
      {gradingId !== undefined && (
        <Button icon="delete-outline" label="Delete grading" onPress={remove} />
      )}
      {explaining && <ScalesSheet onClose={() => setExplaining(false)} />}
    </Screen>
  );
}
