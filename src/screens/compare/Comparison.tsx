import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SitePicker } from '../../components/charts/SitePicker';
import { firstSite } from '../../components/recording/describe';
import { RecordingFacts } from '../../components/recording/RecordingFacts';
import { Loaded } from '../../components/ui/Loaded';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import {
  LETTERS,
  mapBoth,
  shareTracker,
  sharedStep,
  type Both,
} from '../../domain/comparison/choices';
import { type Site } from '../../domain/measures/sites';
import type { OpenedTake } from '../../services/database/takes';
import { useAssessmentResultsQuery } from '../../store/queries/assessments';
import { AssessmentDifferences } from './AssessmentDifferences';
import { InStep } from './InStep';
import { SiteDifferences } from './SiteDifferences';
import { StepPicker } from './StepPicker';

interface Props {
  opened: Both<OpenedTake>;
  onShow(recordingIds: Both<string>): void;
}

/** The same step of two assessments is compared by their results, and anything else by location. */
export function Comparison({ opened, onShow }: Props): ReactNode {
  const [a, b] = opened;
  const recordings = mapBoth(opened, each => each.recording);
  const takes = useMemo(() => [a.take, b.take] as const, [a.take, b.take]);
  const comparable = shareTracker(recordings);
  const step = sharedStep(recordings);
  const [chosenSite, setSite] = useState<Site>();
  const site = (!step && chosenSite) || firstSite(b.recording);

  const first = useAssessmentResultsQuery((step && a.recording.assessmentId) ?? skipToken);
  const second = useAssessmentResultsQuery((step && b.recording.assessmentId) ?? skipToken);
  const results =
    first.currentData && second.currentData && ([first.currentData, second.currentData] as const);

  return (
    <>
      {!comparable && (
        <Notice
          tone="warning"
          title="Different trackers"
          message={`A was made with ${a.take.tracker.name} and B with ${b.take.tracker.name}. Their figures share no scale, so they are shown apart and no change is worked out.`}
        />
      )}

      {step ? (
        results && <StepPicker results={results} step={step} onShow={onShow} />
      ) : (
        <SitePicker site={site} onChoose={setSite} />
      )}
      <InStep takes={takes} site={site} comparable={comparable} />
      {step ? (
        <Loaded noun="assessment" query={{ ...(first.error ? first : second), data: results }}>
          {loaded => <AssessmentDifferences results={loaded} step={step} comparable={comparable} />}
        </Loaded>
      ) : (
        <SiteDifferences takes={takes} site={site} comparable={comparable} />
      )}
      {comparable && (
        <Text variant="small" colour="secondary">
          Change is B less A. Effort, light and the phone’s position also change these figures from
          one day to the next.
        </Text>
      )}
      {opened.map((each, at) => (
        <View key={at}>
          <Text variant="label" centred>
            {LETTERS[at]}
          </Text>
          <RecordingFacts {...each} />
        </View>
      ))}
    </>
  );
}
