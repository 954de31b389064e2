import { ARKIT } from '../../arkit';
import { CHANNEL, type ChannelKey } from '../../frame';
import { LOCATIONS, LOCATION_COUNT } from '../../locations';
import { MIRRORED, UNSWAPPED } from '../../sides';
import type { TrackerProfile } from '../../take';
import type { ChannelColumn, CsvHeader } from './csvHeader';
import { generationOf, isLiveLinkFace } from './liveLinkHeader';
import type { ReadOptions } from './options';
import type { Reading } from './reading';

/** What is known of the tool that wrote a CSV. */
export interface CsvSource {
  /** Takes the frames as the file gives them. */
  identify(data: Float32Array): Pick<Reading, 'formatName' | 'sides' | 'sidesAdvice'>;
  tracker: Omit<TrackerProfile, 'unmeasured'>;
  /** What an angle is multiplied by to give our degrees. */
  angleScale(channel: number): number;
  /** Channels that it may fill without seeing. A group is dead if none of it passes the level. */
  blind: { groups: ChannelKey[][]; level: number };
}

const PLAIN: CsvSource = {
  identify: () => ({ formatName: 'CSV', sides: UNSWAPPED }),
  tracker: { id: 'csv', name: 'Unnamed tracker', coupled: [] },
  angleScale: () => 1,
  blind: { groups: [], level: 0 },
};

const RAW_ARKIT: CsvSource = {
  ...PLAIN,
  identify: () => ({ formatName: 'ARKit CSV', sides: MIRRORED }),
  tracker: { id: 'arkit-csv', name: 'ARKit, imported', coupled: ARKIT.coupled },
};

const MEDIAPIPE: CsvSource = {
  ...PLAIN,
  identify: () => ({
    formatName: 'MediaPipe CSV',
    sides: UNSWAPPED,
    sidesAdvice: 'Swap them if the video was mirrored, as selfies often are.',
  }),
  tracker: { id: 'mediapipe-csv', name: 'MediaPipe, imported', coupled: [] },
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

function liveLinkFace(header: CsvHeader, options: ReadOptions): CsvSource {
  return {
    identify(data) {
      const generation = generationOf(header, data, options);
      return {
        formatName: `Live Link Face, ${generation} header`,
        sides: { ...MIRRORED, pairs: generation === 'older' },
      };
    },
    tracker: { id: 'live-link-face', name: 'Live Link Face', coupled: ARKIT.coupled },
    angleScale: channel => (channel === CHANNEL.headPitch ? -180 : 180) / Math.PI,
    blind: { groups: [['headPitch', 'headYaw', 'headRoll']], level: 0 },
  };
}

export function sourceOf(header: CsvHeader, text: string, options: ReadOptions): CsvSource {
  const has = (name: string): boolean => header.names.includes(name);
  const endsInInitial = ({ at, channel }: ChannelColumn): boolean =>
    LOCATIONS[channel].side !== 'none' && /[lr]$/.test(header.names[at]);
  if (header.locations.some(endsInInitial)) {
    return RAW_ARKIT;
  }
  if (isLiveLinkFace(header, text)) {
    return liveLinkFace(header, options);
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
