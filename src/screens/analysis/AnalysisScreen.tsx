import { useState, type ReactNode } from 'react';
import { ExportSheet } from '../../components/export/ExportSheet';
import { firstSite, recordingTitle } from '../../components/recording/describe';
import { RecordingFacts } from '../../components/recording/RecordingFacts';
import { IconButton } from '../../components/ui/IconButton';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { Tabs } from '../../components/ui/Tabs';
import { type Site } from '../../domain/measures/sites';
import { useTake } from '../../hooks/useTake';
import type { ScreenProps } from '../../types/navigation';
import { afterCode, shortCode } from '../../utils/shortCode';
import { AllLocations } from './AllLocations';
import { Neurology } from './Neurology';
import { NothingTracked } from './NothingTracked';
import { OneLocation } from './OneLocation';

const TABS = [
  { value: 'location', label: 'Location' },
  { value: 'all', label: 'All locations' },
  { value: 'neurology', label: 'Neurology' },
] as const;

/** Each works out its own figures, so nothing is computed before it is shown. */
const PANELS = { location: OneLocation, all: AllLocations, neurology: Neurology };

export function AnalysisScreen({ route }: ScreenProps<'Analysis'>): ReactNode {
  const { recordingId } = route.params;
  const query = useTake(recordingId);
  const [tab, setTab] = useState<keyof typeof PANELS>('location');
  const [site, setSite] = useState<Site>();
  const [exporting, setExporting] = useState(false);
  const opened = query.data?.recording;
  const hasFace = Boolean(opened?.trackedCount);
  const Panel = PANELS[tab];

  function chooseSite(chosen: Site): void {
    setSite(chosen);
    setTab(tab === 'all' ? 'location' : tab);
  }

  return (
    <Screen
      title="Analysis"
      subtitle={opened && afterCode(shortCode(opened.subjectCode), recordingTitle(opened))}
      actions={
        opened && (
          <IconButton icon="export-variant" label="Export" onPress={() => setExporting(true)} />
        )
      }
      pinned={hasFace && <Tabs<typeof tab> tabs={TABS} value={tab} onChoose={setTab} />}
      scrollKey={tab}
    >
      <Loaded query={query} noun="recording">
        {({ recording, take }) => (
          <>
            {hasFace ? (
              <Panel
                recording={recording}
                take={take}
                site={site ?? firstSite(recording)}
                onChooseSite={chooseSite}
              />
            ) : (
              <NothingTracked />
            )}
            <RecordingFacts recording={recording} take={take} />
            <ExportSheet
              recordingId={recordingId}
              visible={exporting}
              onClose={() => setExporting(false)}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
