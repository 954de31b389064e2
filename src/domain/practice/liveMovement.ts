import { WATCHED, movingChannels, seesPair } from '../assessment/movements';
import type { Expression } from '../expressions';
import type { Frame } from '../frame';
import { PAIR, bySide, type BySide } from '../locations';
import type { TrackerProfile } from '../take';

const SMOOTHING_MS = 50;
/** How slowly the resting level follows a face that settles higher. */
const SETTLING_MS = 3000;

export interface Level {
  channels: readonly number[];
  value: number;
  rest: number;
  /** Its value above its rest. */
  excursion: number;
}

/** The assessment's excursions, followed frame by frame. */
export interface LiveMovement {
  moved: BySide<Level>;
  watched: BySide<Level>[];
  lids: BySide<Level>;
  follow(frame: Frame, elapsedMs: number, resting: boolean): void;
}

export function createLiveMovement(expression: Expression, tracker: TrackerProfile): LiveMovement {
  const levels: Level[] = [];
  function levelOf(channels: readonly number[]): Level {
    const level = { channels, value: 0, rest: Infinity, excursion: 0 };
    levels.push(level);
    return level;
  }
  const moving = movingChannels(expression, tracker);

  function follow(frame: Frame, elapsedMs: number, resting: boolean): void {
    const weight = levels[0].rest === Infinity ? 1 : elapsedMs / (elapsedMs + SMOOTHING_MS);
    const settling = resting ? elapsedMs / (elapsedMs + SETTLING_MS) : 0;
    for (let at = 0; at < levels.length; at++) {
      const level = levels[at];
      let mean = 0;
      for (let each = 0; each < level.channels.length; each++) {
        mean += frame[level.channels[each]] / level.channels.length;
      }
      level.value += (mean - level.value) * weight;
      level.rest = Math.min(level.rest, level.value);
      level.rest += (level.value - level.rest) * settling;
      level.excursion = level.value - level.rest;
    }
  }

  return {
    moved: bySide(side => levelOf(moving?.[side] ?? [])),
    watched: WATCHED[expression]
      .filter(pair => seesPair(tracker, pair))
      .map(pair => bySide(side => levelOf([PAIR[pair][side]]))),
    lids: bySide(side => levelOf([PAIR.eyeBlink[side]])),
    follow,
  };
}
