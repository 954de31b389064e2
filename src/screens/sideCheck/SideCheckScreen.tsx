import type { ReactNode } from 'react';
import { CaptureGate } from '../../components/capture/CaptureGate';
import { FaceHint } from '../../components/capture/FaceHint';
import { CueWords } from '../../components/guide/CueWords';
import { VoiceButton } from '../../components/guide/VoiceButton';
import { Button } from '../../components/ui/Button';
import { Header } from '../../components/ui/Header';
import { PictureScreen } from '../../components/ui/PictureScreen';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { MOVES, movesFor } from '../../domain/sideCheck/moves';
import { TRIES } from '../../domain/sideCheck/trial';
import { useLiveFace } from '../../hooks/useLiveFace';
import { useServices } from '../../hooks/useServices';
import { MoveSketch } from './MoveSketch';
import { SideCheckResult } from './SideCheckResult';
import { useTrials, type Moment } from './useTrials';

function wordsFor({ move, phase }: Moment): { call: string; detail: string } {
  const { instruction, call, release } = MOVES[move];
  const count = `${phase.repetition} of ${TRIES}`;
  if (phase.repetition === 0) {
    return { call: 'Get ready', detail: instruction };
  }
  return phase.kind === 'move'
    ? { call, detail: `Hold it · ${count}` }
    : { call: release, detail: count };
}

export function SideCheckScreen(): ReactNode {
  const { tracker, CameraView } = useServices();
  const { status } = useLiveFace();
  const moves = movesFor(tracker.profile);
  const { waiting, moment, findings, start, repeat } = useTrials(moves);
  if (waiting.length === 0) {
    return <SideCheckResult findings={findings} onRepeat={repeat} />;
  }
  const doneCount = moves.length - waiting.length;
  const shown = moment ? moment.phase.kind === 'move' && moment.move : waiting[0];
  return (
    <PictureScreen
      picture={insets => (
        <>
          {status === 'running' && <CameraView blurred />}
          <MoveSketch move={shown || null} insets={insets} />
        </>
      )}
      top={<Header glass leading="close" title="Side check" actions={<VoiceButton />} />}
      // The hint would ask a turning head to turn back.
      middle={moment?.move !== 'angles' && <FaceHint />}
    >
      {moment ? (
        <>
          <CueWords {...wordsFor(moment)} />
          <ProgressBar
            label="Side check"
            share={(doneCount + moment.phase.repetition / TRIES) / moves.length}
          />
        </>
      ) : (
        <CaptureGate canRetake subjectId={null}>
          <Text variant="heading" level={2} centred>
            Check left and right
          </Text>
          <Text variant="small" colour="secondary" centred>
            {doneCount > 0
              ? 'Face the camera in good light. Use your own left, and hold each movement until the next cue.'
              : 'This needs someone who can move both sides of their face. Follow the cues, always on your own left. It takes under a minute, and nothing is recorded.'}
          </Text>
          <Button kind="main" icon="swap-horizontal" label="Start the check" onPress={start} />
        </CaptureGate>
      )}
    </PictureScreen>
  );
}
