import { ARKIT } from '../../arkit';
import { CHANNEL, type ChannelKey } from '../../frame';
import { LOCATION_COUNT } from '../../locations';
import { UNSWAPPED, type SideMapping } from '../../sides';
import type { TrackerProfile } from '../../take';
import type { CsvHeader } from './csvHeader';
import type { ReadOptions } from './options';
import { ReadError, type Reading } from './reading';

/** What is known of the tool that wrote a CSV. */
export interface CsvSource extends Pick<Reading, 'formatName' | 'sides' | 'sidesAdvice'> {
  tracker: Omit<TrackerProfile, 'unmeasured'>;
  remark?: string;
  /** What an angle is multiplied by to give our degrees. */
  angleScale(channel: number): number;
  /** Channels that it may fill without seeing. A group is dead if none of it passes the level. */
  blind: { groups: ChannelKey[][]; level: number };
}

export const MIRRORED: SideMapping = { pairs: true, directions: true, angles: true };

const PLAIN: CsvSource = {
  formatName: 'CSV',
  tracker: { id: 'csv', name: 'Unnamed tracker', coupled: [] },
  sides: UNSWAPPED,
  angleScale: () => 1,
  blind: { groups: [], level: 0 },
};

const RAW_ARKIT: CsvSource = {
  ...PLAIN,
  formatName: 'ARKit CSV',
  tracker: { id: 'arkit-csv', name: 'ARKit, imported', coupled: ARKIT.coupled },
  sides: MIRRORED,
};

const MEDIAPIPE: CsvSource = {
  ...PLAIN,
  formatName: 'MediaPipe CSV',
  tracker: { id: 'mediapipe-csv', name: 'MediaPipe, imported', coupled: [] },
  sidesAdvice: 'Swap them if the video was mirrored, as selfies often are.',
  blind: {
    // A pair is one group: one still side beside a moving one is a finding, not a dead column.
    groups: [
      ['cheekPuff'],
      ['jawForward'],
      ['tongueOut'],
      ['cheekSquintLeft', 'cheekSquintRight'],
      ['noseSneerLeft', 'noseSneerRight'],
    ],
    level: 0.02,
  },
};

const REORDERED = 'The columns are not in Live Link Face’s own order, so check the sides.';

type Generation = NonNullable<ReadOptions['liveLinkHeader']>;

function liveLinkFace(generation: Generation): CsvSource {
  const older = generation === 'older';
  return {
    formatName: `Live Link Face, ${generation} header`,
    tracker: { id: 'live-link-face', name: 'Live Link Face', coupled: ARKIT.coupled },
    sides: { ...MIRRORED, pairs: older },
    angleScale: channel => (channel === CHANNEL.headPitch ? -180 : 180) / Math.PI,
    blind: { groups: [['headPitch', 'headYaw', 'headRoll']], level: 0 },
  };
}

function generationByOrder({ locations }: CsvHeader): Generation | undefined {
  const startsWith = (side: 'Left' | 'Right'): boolean =>
    (['eyeBlink', 'eyeLookDown', 'eyeLookIn'] as const).every(
      (pair, at) => locations[at]?.channel === CHANNEL[`${pair}${side}`],
    );
  return startsWith('Left') ? 'newer' : startsWith('Right') ? 'older' : undefined;
}

function generationByCase({ locations }: CsvHeader): Generation | undefined {
  const spelt = (pattern: RegExp): boolean => locations.every(({ title }) => pattern.test(title));
  const newer = spelt(/^([A-Z][a-z]+){2,}$/);
  return newer ? 'newer' : spelt(/^[a-z]+([A-Z][a-z]+)+$/) ? 'older' : undefined;
}

export function sourceOf(header: CsvHeader, options: ReadOptions): CsvSource {
  const has = (name: string): boolean => header.names.includes(name);
  if (header.locations.some(({ at }) => /(blink|smile|up|down)[lr]$/.test(header.names[at]))) {
    return RAW_ARKIT;
  }
  const byOrder = generationByOrder(header);
  const signs = [byOrder, has('timecode'), has('lefteyeyaw')].filter(Boolean);
  if (has('blendshapecount') || signs.length >= 2) {
    // A file may be reordered or change its case, but not both.
    const generation = byOrder ?? generationByCase(header) ?? options.liveLinkHeader;
    if (!generation) {
      throw new ReadError(
        'This Live Link Face header was edited, so it is unclear whether its sides are mirrored.',
        { place: `row ${header.row}`, question: 'liveLinkHeader' },
      );
    }
    return { ...liveLinkFace(generation), remark: byOrder ? undefined : REORDERED };
  }
  const lacksOnlyTongue = !has('tongueout') && header.locations.length === LOCATION_COUNT - 1;
  return lacksOnlyTongue || (has('neutral') && has('cheekpuff')) ? MEDIAPIPE : PLAIN;
}

export function trackerOf(source: CsvSource, unmeasured: ChannelKey[]): TrackerProfile {
  const { id, name, coupled } = source.tracker;
  // A CSV of ours does not name its tracker, but only ARKit sees the tongue.
  return source === PLAIN && !unmeasured.includes('tongueOut')
    ? { id: 'csv-with-tongue', name, unmeasured, coupled: ARKIT.coupled }
    : { id, name, unmeasured, coupled };
}
