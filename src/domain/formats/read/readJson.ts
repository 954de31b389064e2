import { parseISO } from 'date-fns/parseISO';
import { DecodeUTF8 } from 'fflate';
import { z } from 'zod';
import { ANGLE_KEYS, CHANNEL_KEYS, FRAME_SIZE, TRACKED } from '../../frame';
import { LOCATION_COUNT, PAIRS } from '../../locations';
import { UNSWAPPED } from '../../sides';
import { subjectCode } from '../../subject';
import { takeOf } from '../../take';
import { recordingForm } from '../../tasks';
import { measuredChannels } from '../channels';
import { JSON_FORMAT, JSON_VERSION } from '../jsonFormat';
import { ReadError, type Reading, type Steps } from './reading';
import { Timeline } from './timeline';

const BYTES_A_STEP = 128 * 1024;
const FRAMES_A_STEP = 500;

const isoTime = z
  .string()
  .transform(text => parseISO(text).getTime())
  .pipe(z.number('This is not a date and time.'));

const fileSchema = z.object({
  format: z.literal(JSON_FORMAT, 'This is not a recording exported by Mimetry.'),
  version: z.number().max(JSON_VERSION, 'A newer Mimetry wrote this file. Update the app.'),
  recording: z
    .object({
      subjectCode: subjectCode.optional(),
      taskLabel: recordingForm.shape.taskLabel.nullish(),
      startedAt: isoTime.optional(),
      sidesChecked: z.boolean().optional(),
    })
    .default({}),
  tracker: z
    .object({
      id: z.string(),
      name: z.string(),
      unmeasured: z.array(z.enum(CHANNEL_KEYS)),
      coupled: z.array(z.enum(PAIRS.map(pair => pair.key))),
    })
    .default({ id: 'json', name: 'Unnamed tracker', unmeasured: [], coupled: [] }),
  frames: z.array(z.unknown(), 'The file holds a summary, but no frames.'),
});

// The two million values of a long take are checked in a plain loop, which is far quicker.
const frameSchema = z.looseObject({ tMs: z.number(), tracked: z.boolean() });

function checked<Value>(schema: z.ZodType<Value>, input: unknown, place?: string): Value {
  const result = schema.safeParse(input);
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new ReadError(message, { place: [place, path.join('.')].filter(Boolean).join(', ') });
  }
  return result.data;
}

function* parse(bytes: Uint8Array): Steps<unknown> {
  const pieces: string[] = [];
  const decoder = new DecodeUTF8(piece => pieces.push(piece));
  for (let at = 0; at < bytes.length; at += BYTES_A_STEP) {
    decoder.push(bytes.subarray(at, at + BYTES_A_STEP));
    yield at / bytes.length / 2;
  }
  try {
    return JSON.parse(pieces.join('').trim());
  } catch (error) {
    const detail = (error as Error).message.replace(/\s+/g, ' ');
    throw new ReadError(`The JSON is damaged or cut off (${detail}).`);
  }
}

function copyChannels(
  frame: Record<string, unknown>,
  channels: number[],
  target: Float32Array,
  place: string,
): void {
  if (!Array.isArray(frame.values) || frame.values.length !== LOCATION_COUNT) {
    throw new ReadError(`A tracked frame needs ${LOCATION_COUNT} values.`, { place });
  }
  const numbers: unknown[] = frame.values.concat(ANGLE_KEYS.map(key => frame[key]));
  for (let i = 0; i < channels.length; i++) {
    const channel = channels[i];
    const value = numbers[channel];
    if (typeof value !== 'number' || (channel < LOCATION_COUNT && (value < 0 || value > 1))) {
      const range = channel < LOCATION_COUNT ? ' from 0 to 1' : '';
      throw new ReadError(`${CHANNEL_KEYS[channel]} is not a number${range}.`, { place });
    }
    target[channel] = value;
  }
  target[TRACKED] = 1;
}

export function* readJson(bytes: Uint8Array): Steps<Reading> {
  const { recording, tracker, frames } = checked(fileSchema, yield* parse(bytes));
  const channels = measuredChannels(tracker);
  const timeline = new Timeline('frame');
  for (let index = 0; index < frames.length; index++) {
    const place = `frame ${index}`;
    const frame = checked(frameSchema, frames[index], place);
    if (frame.tracked) {
      const target = timeline.data.subarray(timeline.end, timeline.end + FRAME_SIZE);
      copyChannels(frame, channels, target, place);
    }
    timeline.add(frame.tMs, index);
    if (index % FRAMES_A_STEP === 0) {
      yield 0.5 + index / frames.length / 2;
    }
  }
  const { data, remarks } = timeline.finish();
  return {
    take: takeOf(data, tracker),
    formatName: 'Mimetry JSON',
    sides: UNSWAPPED,
    remarks,
    labels: recording,
  };
}
