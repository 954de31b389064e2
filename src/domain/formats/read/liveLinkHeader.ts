import { CHANNEL, FRAME_SIZE } from '../../frame';
import type { CsvHeader } from './csvHeader';
import type { ReadOptions } from './options';
import { ReadError } from './reading';

/** The older header names each pair as a mirror shows it, and the newer as the subject does. */
type Generation = NonNullable<ReadOptions['liveLinkHeader']>;

const TIMECODE = /\d:\d\d:\d\d:\d\d[.,]\d{3}/;
const SEARCHED_CHARACTERS = 8 * 1024;
/** In published takes an eye's yaw is its sideways look times this, almost exactly. */
const DEGREES_A_LOOK = 35;
/** The squared error allowed, as a share. The wrong generation's is about 4. */
const MISFIT = 0.1;

function generationByOrder({ locations }: CsvHeader): Generation | undefined {
  const startsWith = (side: 'Left' | 'Right'): boolean =>
    (['eyeBlink', 'eyeLookDown', 'eyeLookIn'] as const).every(
      (pair, at) => locations[at]?.channel === CHANNEL[`${pair}${side}`],
    );
  return startsWith('Left') ? 'newer' : startsWith('Right') ? 'older' : undefined;
}

/** Order or case alone proves nothing, since tidying either can imitate the other generation. */
function generationAsWritten(header: CsvHeader): Generation | undefined {
  const generation = generationByOrder(header);
  const spelling = generation === 'newer' ? /^([A-Z][a-z]+){2,}$/ : /^[a-z]+([A-Z][a-z]+)+$/;
  return header.locations.every(({ title }) => spelling.test(title)) ? generation : undefined;
}

/** The eyes' angles kept their meaning when the pairs changed sides, so the two show which it is. */
function generationByGaze(data: Float32Array): Generation | undefined {
  const { eyeLeftYaw, eyeRightYaw } = CHANNEL;
  const { eyeLookInLeft, eyeLookInRight, eyeLookOutLeft, eyeLookOutRight } = CHANNEL;
  let squares = 0;
  let products = 0;
  for (let at = 0; at < data.length; at += FRAME_SIZE) {
    const yaw = (data[at + eyeLeftYaw] + data[at + eyeRightYaw]) / DEGREES_A_LOOK;
    const toLeft = data[at + eyeLookOutLeft] + data[at + eyeLookInRight];
    const look = toLeft - data[at + eyeLookInLeft] - data[at + eyeLookOutRight];
    squares += yaw * yaw + look * look;
    products += yaw * look;
  }
  if (squares - 2 * Math.abs(products) >= (MISFIT * squares) / 2) {
    return undefined;
  }
  return products > 0 ? 'older' : 'newer';
}

/** Also true of a file that has lost most of its columns, whose sides may still be mirrored. */
export function isLiveLinkFace(header: CsvHeader, text: string): boolean {
  const has = (name: string): boolean => header.names.includes(name);
  const signs = [
    generationByOrder(header),
    has('timecode'),
    has('lefteyeyaw'),
    TIMECODE.test(text.slice(0, SEARCHED_CHARACTERS)),
  ];
  return (
    has('blendshapecount') ||
    generationAsWritten(header) === 'older' ||
    signs.filter(Boolean).length >= 2
  );
}

/** `data` is on the file's own sides. Asks unless the evidence points one way only. */
export function generationOf(
  header: CsvHeader,
  data: Float32Array,
  { liveLinkHeader }: ReadOptions,
): Generation {
  const found = [...new Set([generationAsWritten(header), generationByGaze(data)])].filter(Boolean);
  const generation = found.length === 1 ? found[0] : liveLinkHeader;
  if (!generation) {
    const cause = found.length === 0 ? 'was edited' : 'does not fit the eyes’ movements';
    throw new ReadError(
      `This Live Link Face header ${cause}, so it is unclear whether its sides are mirrored.`,
      { place: `row ${header.row}`, question: 'liveLinkHeader' },
    );
  }
  return generation;
}
