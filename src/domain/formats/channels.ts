import { CHANNEL, CHANNEL_KEYS } from '../frame';
import { LOCATIONS, locationName } from '../locations';
import { isMeasured, type TrackerProfile } from '../take';

/** Where in a frame the tracker's channels stand, in order, so locations come before angles. */
export function measuredChannels(tracker: TrackerProfile): number[] {
  return CHANNEL_KEYS.flatMap((key, channel) => (isMeasured(tracker, key) ? channel : []));
}

const MOST_NAMED = 8;

/** In plain words, with a pair named once when both its sides are missing. */
export function describeUnmeasured(tracker: TrackerProfile): string {
  const each = tracker.unmeasured.map(key => {
    const location = LOCATIONS.at(CHANNEL[key]);
    if (!location) {
      return key.startsWith('eye') ? 'Eye angles' : 'Head angles';
    }
    const other = LOCATIONS[location.pairIndex ?? location.index];
    return isMeasured(tracker, other.key) ? locationName(location) : location.label;
  });
  const names = [...new Set(each)];
  const others = names.splice(MOST_NAMED).length;
  return [...names, ...(others ? [`and ${others} more`] : [])].join(' · ') || 'Nothing';
}
