import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { Sparkline } from '../../components/charts/Sparkline';
import { MaskView } from '../../components/mask/MaskView';
import { Transport } from '../../components/mask/Transport';
import { briefSubtitle, firstSite, recordingTitle } from '../../components/recording/describe';
import { RecordingFacts } from '../../components/recording/RecordingFacts';
import { Badge } from '../../components/ui/Badge';
import { Header } from '../../components/ui/Header';
import { IconButton } from '../../components/ui/IconButton';
import { PictureScreen } from '../../components/ui/PictureScreen';
import { FRONT_VIEW } from '../../domain/orbit';
import { restingValues } from '../../domain/restingValues';
import { takeFacts } from '../../domain/take';
import { useMotionMs } from '../../hooks/useMotionMs';
import { usePlayback, useTakeFeed } from '../../hooks/usePlayback';
import { useShortScreen } from '../../hooks/useShortScreen';
import type { OpenedTake } from '../../services/database/takes';
import { useAppSelector } from '../../store/hooks';
import type { RootStackParamList } from '../../types/navigation';
import { createCell } from '../../utils/cell';
import { ChartKey } from './ChartKey';
import { GapSign } from './GapSign';
import { HeatKey } from './HeatKey';
import { NextSteps } from './NextSteps';
import { OrbitArea } from './OrbitArea';
import { OrbitButtons } from './OrbitButtons';
import { ViewControls, type ViewOptions } from './ViewControls';

type Props = OpenedTake & RootStackParamList['Replay'];

const SMALLEST_FACE_POINTS = 168;
const PLAIN_VIEW: ViewOptions = { headStill: false, heatMap: false, orbitButtons: false };

export function Player({ recording, take, atMs, raw, fromGrading }: Props): ReactNode {
  const { navigate } = useNavigation();
  const mirroring = useAppSelector(state => state.mask.mirrorMode !== 'off');
  const mayMove = useMotionMs() > 0;
  const { durationMs } = useMemo(() => takeFacts(take), [take]);
  const playback = usePlayback(durationMs, {
    startMs: atMs,
    playing: mayMove && atMs === undefined,
  });
  const feed = useTakeFeed(playback, take);
  const site = firstSite(recording);
  const [orbit] = useState(() => createCell(FRONT_VIEW));
  const [options, setOptions] = useState(PLAIN_VIEW);
  const heatFrom = useMemo(
    () => (options.heatMap ? restingValues(take) : null),
    [options.heatMap, take],
  );

  // A short screen leaves plain facts to the edit sheet, and gives their room to the face.
  const short = useShortScreen();
  const uneventful =
    ['complete', 'imported'].includes(recording.status) && take.frameCount === recording.frameCount;

  const openSettings = (): void =>
    navigate('MaskSettings', { recordingId: recording.id, atMs: playback.timeMs.get() });

  return (
    <PictureScreen
      minClearHeight={SMALLEST_FACE_POINTS}
      picture={insets => (
        <OrbitArea orbit={orbit}>
          <MaskView
            feed={feed}
            facing="viewer"
            mirrorMode={raw ? 'off' : undefined}
            headStill={options.headStill}
            heatFrom={heatFrom}
            orbit={orbit}
            insets={insets}
          />
        </OrbitArea>
      )}
      top={
        <>
          <Header
            glass
            title={recordingTitle(recording)}
            subtitle={briefSubtitle(recording)}
            actions={
              <IconButton glass icon="drama-masks" label="Mask settings" onPress={openSettings} />
            }
          />
          {raw && mirroring && (
            <Badge glass icon="flip-horizontal" label="Mirror mode is off here" />
          )}
        </>
      }
      footer={
        <NextSteps recording={recording} offerGrading={!fromGrading} onEdit={playback.pause} />
      }
      middle={
        <>
          <GapSign playback={playback} take={take} />
          <ViewControls orbit={orbit} options={options} onChange={setOptions} />
        </>
      }
    >
      {options.heatMap && <HeatKey />}
      {options.orbitButtons && <OrbitButtons orbit={orbit} />}
      <Transport playback={playback} take={take} caption={<ChartKey site={site} />}>
        <Sparkline take={take} indices={site.indices} />
      </Transport>
      {!(short && uneventful) && <RecordingFacts recording={recording} take={take} />}
    </PictureScreen>
  );
}
