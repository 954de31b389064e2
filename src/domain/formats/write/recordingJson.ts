import type { RecordingWithSubject } from '../../../types/model/recording';
import { ANGLE_KEYS, CHANNEL_KEYS, TRACKED, T_MS } from '../../frame';
import { LOCATION_COUNT } from '../../locations';
import { summariseBlinks } from '../../measures/blinks';
import { gazeRange } from '../../measures/gaze';
import { frameAt, takeFacts, type Take } from '../../take';
import { measuredChannels } from '../channels';
import { JSON_FORMAT, JSON_VERSION, type TakeLabels } from '../jsonFormat';
import { rounded } from './columns';
import { locationFigures } from './locationFigures';
import { inPieces, type Piece } from './pieces';
import { taskRepetitions } from './taskRepetitions';

/** Measures, however nested, with each number rounded and null for each reason. */
function figuresIn(measures: unknown): unknown {
  if (Array.isArray(measures)) {
    return measures.map(figuresIn);
  }
  return typeof measures === 'object' && measures !== null
    ? Object.fromEntries(Object.entries(measures).map(([key, part]) => [key, figuresIn(part)]))
    : rounded(measures as number | string);
}

/** The JSON export without its frames. */
export function analysisJson(take: Take, labels: TakeLabels): string {
  const { startedAt, sidesChecked = false, ...others } = labels;
  const locations = locationFigures(take).map(({ location, statistics, symmetry }) => [
    location.key,
    statistics && { ...(figuresIn(statistics) as object), ...symmetry },
  ]);
  const repetitions = taskRepetitions(take, labels.taskLabel ?? null).map(
    ({ location, ...found }) => [location.key, figuresIn({ count: found.each.length, ...found })],
  );
  const analysis = {
    format: JSON_FORMAT,
    version: JSON_VERSION,
    recording: {
      ...takeFacts(take),
      ...others,
      startedAt: startedAt === undefined ? undefined : new Date(startedAt).toISOString(),
      sidesChecked,
    },
    tracker: take.tracker,
    locations: Object.fromEntries(locations),
    blinks: figuresIn(summariseBlinks(take)),
    gaze: figuresIn(gazeRange(take)),
    repetitions: Object.fromEntries(repetitions),
  };
  return JSON.stringify(analysis, null, 2);
}

/** Nine digits always give a float32 back exactly; four decimals do where that is all it has. */
function exactly(value: number): string {
  const short = Math.round(value * 1e4) / 1e4;
  return Math.fround(short) === value ? `${short}` : value.toPrecision(9);
}

export function* recordingJson(take: Take, recording: RecordingWithSubject): Generator<Piece> {
  const { subjectCode, taskLabel, startedAt } = recording;
  const sidesChecked = recording.sidesChecked !== null;
  const analysis = analysisJson(take, { subjectCode, taskLabel, startedAt, sidesChecked });
  yield { text: analysis.replace(/\n}$/, ',\n  "frames": ['), share: 0 };

  const channels = measuredChannels(take.tracker);
  const nulls = CHANNEL_KEYS.map(() => 'null');
  yield* inPieces(take, index => {
    const frame = frameAt(take, index);
    const tracked = frame[TRACKED] === 1;
    const cells = nulls.slice();
    for (let i = 0; tracked && i < channels.length; i++) {
      cells[channels[i]] = exactly(frame[channels[i]]);
    }
    const angles = cells.splice(LOCATION_COUNT).map((cell, at) => `"${ANGLE_KEYS[at]}":${cell}`);
    const start = `"index":${index},"tMs":${frame[T_MS]},"tracked":${tracked}`;
    return `${index ? ',' : ''}\n    {${start},"values":[${cells}],${angles}}`;
  });
  yield { text: '\n  ]\n}\n', share: 1 };
}
