import Papa from 'papaparse';
import { CHANNEL, CHANNEL_KEYS } from '../../frame';
import { LOCATION_COUNT } from '../../locations';
import { ReadError, rowError } from './reading';

export interface ChannelColumn {
  at: number;
  channel: number;
  /** As the file spells it. */
  title: string;
}

export interface CsvHeader {
  delimiter: string;
  /** Counted from 1. */
  row: number;
  /** The number of columns, untitled ones included. */
  width: number;
  /** Each title as bare lower-case letters and digits, up to the last column that has one. */
  names: string[];
  /** In the file's order. */
  locations: ChannelColumn[];
  angles: ChannelColumn[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const SEARCHED_CHARACTERS = 64 * 1024;
const SEARCHED_ROWS = 50;

export const bare = (title: string): string => title.toLowerCase().replace(/[^a-z0-9µ]/g, '');

const CHANNEL_NAMED = new Map<string, number>([
  ...CHANNEL_KEYS.flatMap((key, channel): [string, number][] => [
    [bare(key), channel],
    [bare(key.replace(/(L)eft$|(R)ight$/, '$1$2')), channel],
  ]),
  ['lefteyepitch', CHANNEL.eyeLeftPitch],
  ['lefteyeyaw', CHANNEL.eyeLeftYaw],
  ['righteyepitch', CHANNEL.eyeRightPitch],
  ['righteyeyaw', CHANNEL.eyeRightYaw],
]);

function headerOf(titles: string[], row: number, delimiter: string): CsvHeader {
  const names = titles.map(bare);
  while (names.at(-1) === '') {
    names.pop();
  }
  const columns = names.flatMap((name, at) => {
    const channel = CHANNEL_NAMED.get(name);
    return channel === undefined ? [] : { at, channel, title: titles[at].replace(/\W/g, '') };
  });
  const locations = columns.filter(({ channel }) => channel < LOCATION_COUNT);
  const angles = columns.filter(({ channel }) => channel >= LOCATION_COUNT);
  return { delimiter, row, width: titles.length, names, locations, angles };
}

function checkUnique({ locations, angles, row }: CsvHeader): void {
  const channels = [...locations, ...angles].map(column => column.channel);
  const repeated = channels.find((channel, at) => channels.indexOf(channel) !== at);
  if (repeated !== undefined) {
    throw rowError(row, `Two columns are named ${CHANNEL_KEYS[repeated]}. Remove one of them.`);
  }
}

/** The first row that names two or more locations. Whatever stands above it is a title. */
export function findHeader(text: string): CsvHeader {
  const start = text.slice(0, SEARCHED_CHARACTERS);
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(start, { delimiter, preview: SEARCHED_ROWS });
    for (const [above, titles] of data.entries()) {
      const header = headerOf(titles, above + 1, delimiter);
      if (header.locations.length >= 2) {
        checkUnique(header);
        return header;
      }
    }
  }
  throw new ReadError(
    'No row names the locations, such as mouthSmileLeft and mouthSmileRight. ' +
      'Choose a UTF-8 CSV with a row for each frame, or a Mimetry JSON export.',
  );
}
