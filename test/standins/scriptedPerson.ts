import {
  CALLS,
  INSTRUCTIONS,
  PROTOCOL,
  STEPS,
  releaseCall,
} from '../../src/domain/assessment/protocol';
import { EXPRESSIONS, type Expression } from '../../src/domain/expressions';
import type { ChannelKey } from '../../src/domain/frame';
import { SIDES, SIDE_NAMES, type PairKey, type Side } from '../../src/domain/locations';
import { slowCall } from '../../src/domain/practice/wording';
import type { TrackerProfile } from '../../src/domain/take';
import { hold, scriptedTake, seededRandom, type FaceScript, type Pose } from './faceScript';

type Pairs = Partial<Record<PairKey, number>>;

export interface SideTraits {
  /** The share of a full movement that this side makes: for all expressions, or for some. */
  strength?: number | Partial<Record<Expression, number>>;
  lagMs?: number;
  /** How far the eye narrows with the mouth, and the mouth corner pulls with the brow or eye. */
  synkinesis?: number;
  rest?: Pairs;
}

export interface Traits {
  seed?: number;
  left?: SideTraits;
  right?: SideTraits;
  /** The standard deviation of the jitter on every value. */
  noise?: number;
  blinks?: boolean;
  /** The slowest reaction to a cue. */
  lateMs?: number;
  dropouts?: boolean;
}

/** A full, healthy movement. Smiling and snarling narrow the eyes in proportion. */
export const FULL_MOVEMENT = {
  forehead: { browOuterUp: 0.7 },
  eyeClosure: { eyeBlink: 0.88 },
  smile: { mouthSmile: 0.75, mouthLowerDown: 0.3, cheekSquint: 0.3, eyeSquint: 0.24 },
  snarl: { noseSneer: 0.6, mouthUpperUp: 0.6, eyeSquint: 0.16 },
  pucker: {},
} satisfies Record<Expression, Pairs>;
export const FULL_PUCKER = 0.8;
/** How far the mouth goes aside in a pucker when one side is still. */
export const FULL_PULL = 0.3;

const LIVELY: PairKey[] = [
  'browOuterUp',
  'cheekSquint',
  'eyeBlink',
  'eyeSquint',
  'mouthDimple',
  'mouthSmile',
  'mouthStretch',
  'mouthUpperUp',
  'noseSneer',
];
const RESTING: Pairs = Object.fromEntries(LIVELY.map(pair => [pair, 0.04]));
const QUICKEST_MS = 200;
const PATIENCE_MS = 12_000;
const RAMP_MS = 350;
const GENTLE_RAMP_MS = 900;
const GENTLE_SIZE = 0.6;

function strengthOf({ strength = 1 }: SideTraits = {}, expression: Expression) {
  return typeof strength === 'number' ? strength : (strength[expression] ?? 1);
}

/** Someone who moves when told to. Give `move`, `relax` and `hear` times on the script's clock. */
export function scriptedPerson(traits: Traits = {}) {
  const { seed = 1, noise = 0.006, blinks = true, lateMs = 600, dropouts = false } = traits;
  const random = seededRandom(seed);
  const reaction = () => QUICKEST_MS + random() * Math.max(0, lateMs - QUICKEST_MS);
  let movements: { expression: Expression; startMs: number; endMs: number; gently: boolean }[] = [];

  /** The time since something that happens once, at a random moment, in every period. */
  function since(tMs: number, periodMs: number) {
    const slot = Math.floor(tMs / periodMs);
    return (tMs % periodMs) - seededRandom(seed * 7919 + slot + periodMs)() * (periodMs - 400);
  }

  const script: FaceScript = tMs => {
    const sinceLostMs = dropouts ? since(tMs, 2900) : -1;
    if (sinceLostMs >= 0 && sinceLostMs < 180) {
      return null;
    }
    const pose: Pose = {};
    const add = (key: ChannelKey, value: number) => (pose[key] = (pose[key] ?? 0) + value);
    const addPairs = (side: Side, pairs: Pairs, share: number) =>
      Object.entries(pairs).forEach(([pair, value]) =>
        add((pair + SIDE_NAMES[side]) as ChannelKey, value * share),
      );
    const blink = blinks ? hold(since(tMs, 3300), 0, 120, 90) : 0;
    let pull = 0;
    for (const side of SIDES) {
      const { lagMs = 0, synkinesis = 0, rest } = traits[side] ?? {};
      addPairs(side, { ...RESTING, ...rest }, 1);
      for (const { expression, startMs, endMs, gently } of movements) {
        const size = gently && expression !== 'eyeClosure' ? GENTLE_SIZE : 1;
        const effort = size * hold(tMs - lagMs, startMs, endMs, gently ? GENTLE_RAMP_MS : RAMP_MS);
        if (effort <= 0) {
          continue;
        }
        const share = effort * strengthOf(traits[side], expression);
        const upper = expression === 'forehead' || expression === 'eyeClosure';
        addPairs(side, FULL_MOVEMENT[expression], share);
        addPairs(side, { [upper ? 'mouthSmile' : 'eyeSquint']: synkinesis }, effort);
        if (expression === 'pucker') {
          add('mouthPucker', (FULL_PUCKER * share) / 2);
          pull += (side === 'left' ? FULL_PULL : -FULL_PULL) * share;
        } else if (expression === 'smile') {
          add('jawOpen', 0.06 * effort);
        } else if (expression === 'forehead') {
          add('browInnerUp', 0.3 * share);
        }
      }
      const lid = side === 'left' ? 'eyeBlinkLeft' : 'eyeBlinkRight';
      const shut = (rest?.eyeBlink ?? 0.04) + 0.85 * strengthOf(traits[side], 'eyeClosure');
      add(lid, Math.max(0, shut - pose[lid]!) * blink);
    }
    add(pull > 0 ? 'mouthLeft' : 'mouthRight', Math.abs(pull));
    for (const key of Object.keys(pose) as ChannelKey[]) {
      const jitter = (random() + random() - 1) * Math.sqrt(6) * noise;
      pose[key] = Math.min(1, Math.max(0, pose[key]! + jitter));
    }
    return pose;
  };

  function relax(tMs: number) {
    const endMs = tMs + reaction();
    movements.forEach(each => (each.endMs = Math.min(each.endMs, endMs)));
  }

  function move(expression: Expression, tMs: number, gently = false) {
    relax(tMs);
    movements.push({ expression, startMs: tMs + reaction(), endMs: tMs + PATIENCE_MS, gently });
  }

  /** Follows the app's spoken cues, and tells whether the words were one. */
  function hear(words: string, tMs: number) {
    movements = movements.filter(({ endMs }) => endMs > tMs - 2000);
    const expression = EXPRESSIONS.find(each => [CALLS[each], slowCall(each)].includes(words));
    const released = STEPS.some(
      step => words === INSTRUCTIONS[step] || words.startsWith(releaseCall(step)),
    );
    if (expression) {
      move(expression, tMs, words === slowCall(expression));
    } else if (released) {
      relax(tMs);
    }
    return released || expression !== undefined;
  }

  return { script, move, relax, hear };
}

/** The six recordings that a person with these traits gives in a guided assessment. */
export function assessmentTakes(
  traits: Traits = {},
  options: { rateHz?: number; tracker?: TrackerProfile } = {},
  steps = PROTOCOL,
) {
  return steps.map(({ step, cues, durationMs }, at) => {
    const person = scriptedPerson({ ...traits, seed: (traits.seed ?? 1) * 16 + at });
    for (const cue of cues) {
      person.move(step as Expression, cue.startMs);
      person.relax(cue.endMs);
    }
    return { step, cues, take: scriptedTake(person.script, durationMs, options) };
  });
}
