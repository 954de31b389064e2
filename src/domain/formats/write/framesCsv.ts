import { ANGLE_KEYS, CHANNEL_KEYS, TRACKED, T_MS } from '../../frame';
import { LOCATIONS, LOCATION_COUNT, locationName } from '../../locations';
import { frameAt, type Take } from '../../take';
import { measuredChannels } from '../channels';
import { SCALE, headerLine, type Field } from './columns';
import { inPieces, type Piece } from './pieces';

const SIGNS = { Pitch: 'down', Yaw: 'to the subject’s left', Roll: 'to the right shoulder' };

export const FRAME_FIELDS: Field[] = [
  { name: 'index', type: 'integer', description: 'The frame’s number, from 0' },
  {
    name: 'tMs',
    type: 'integer',
    description: 'The tracker’s time since the first frame',
    unit: 'ms',
  },
  { name: 'tracked', type: 'integer', description: '1 if a face was tracked, or else 0' },
  ...LOCATIONS.map((location): Field => {
    return { name: location.key, type: 'number', description: locationName(location), unit: SCALE };
  }),
  ...ANGLE_KEYS.map((name): Field => {
    const sign = Object.entries(SIGNS).find(([axis]) => name.endsWith(axis))?.[1];
    return { name, type: 'number', description: `Positive ${sign}`, unit: 'degrees' };
  }),
];

const EMPTY_CHANNELS = ','.repeat(CHANNEL_KEYS.length);
const HALF_TURN = 180 * 100;
/** Values and angles have few possible spellings, so each is made once. */
const SPELLINGS = {
  values: new Array<string>(1e4 + 1),
  angles: new Array<string>(2 * HALF_TURN + 1),
};

/** A line for each frame, starting with `prefix`. Numbers need no quoting, so they are just joined. */
export function frameLines(take: Take, prefix = ''): Generator<Piece> {
  const channels = measuredChannels(take.tracker);
  const locationCount = channels.filter(channel => channel < LOCATION_COUNT).length;
  const cells = CHANNEL_KEYS.map(() => '');

  return inPieces(take, index => {
    const frame = frameAt(take, index);
    const start = `${prefix}${index},${frame[T_MS]}`;
    if (frame[TRACKED] !== 1) {
      return `${start},0${EMPTY_CHANNELS}\n`;
    }
    const { values, angles } = SPELLINGS;
    for (let i = 0; i < locationCount; i++) {
      const channel = channels[i];
      const steps = (frame[channel] * 1e4 + 0.5) | 0;
      cells[channel] = values[steps] ??= (steps / 1e4).toFixed(4);
    }
    for (let i = locationCount; i < channels.length; i++) {
      const channel = channels[i];
      const hundredths = Math.round(frame[channel] * 100);
      cells[channel] = angles[hundredths + HALF_TURN] ??= (hundredths / 100).toFixed(2);
    }
    return `${start},1,${cells.join(',')}\n`;
  });
}

export function* framesCsv(take: Take): Generator<Piece> {
  yield { text: headerLine(FRAME_FIELDS), share: 0 };
  yield* frameLines(take);
}
