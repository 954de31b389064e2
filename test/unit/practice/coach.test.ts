import { createCueRunner } from '../../../src/domain/assessment/cueRunner';
import { EXPRESSIONS, type Expression } from '../../../src/domain/expressions';
import { TRACKED, newFrame } from '../../../src/domain/frame';
import { SIDES } from '../../../src/domain/locations';
import { createCoach, type Hint, type Verdict } from '../../../src/domain/practice/coach';
import { newExercise, stepOf } from '../../../src/domain/practice/routine';
import type { AffectedSide } from '../../../src/types/model/subject';
import { SCRIPTED, hold, writePose, type Pose } from '../../standins/faceScript';
import { scriptedPerson, type Traits } from '../../standins/scriptedPerson';

/** The verdict on each repetition of an exercise. The hint shown in each is added to `hints`. */
function practise(
  expression: Expression,
  traits: Traits,
  affected: AffectedSide,
  {
    gently = true,
    rateHz = 60,
    targetPercent = 40,
    hints = [] as (Hint | null)[],
    alter = (pose: Pose | null, _tMs: number) => pose,
  } = {},
) {
  const exercise = { ...newExercise(expression), targetPercent };
  const person = scriptedPerson({ noise: 0.008, dropouts: true, ...traits });
  const runner = createCueRunner(stepOf(exercise));
  const coach = createCoach(exercise, affected, SCRIPTED);
  const frame = newFrame();
  const verdicts: Verdict[] = [];
  let hint: Hint | null = null;
  for (let tMs = 0; verdicts.length < exercise.repetitions; tMs += 1000 / rateHz) {
    writePose(frame, alter(person.script(tMs), tMs));
    const began = runner.advance(tMs, frame[TRACKED] === 1) && runner.phase.kind;
    if (began === 'move') {
      person.move(expression, tMs, gently);
    } else if (began === 'relax') {
      person.relax(tMs);
      verdicts.push(coach.judge());
      hints.push(hint);
    }
    hint = coach.see(frame, tMs, runner.phase.kind === 'move');
  }
  return verdicts;
}

const thrice = (verdict: Verdict) => [verdict, verdict, verdict];

describe.each(SIDES)('with the %s side affected', side => {
  const seed = side === 'left' ? 1 : 2;

  test.each(EXPRESSIONS)('%s: the cue comes for a synkinesis', expression => {
    const traits = { seed, [side]: { strength: 0.6, synkinesis: 0.25 } };
    expect(practise(expression, traits, side)).toEqual(thrice('synkinesis'));
    expect(practise(expression, traits, 'unknown', { rateHz: 30 })).toEqual(thrice('synkinesis'));
  });

  test.each(EXPRESSIONS)('%s: repetitions count when that side cannot move', expression => {
    expect(practise(expression, { seed, [side]: { strength: 0 } }, side)).toEqual(thrice('gentle'));
  });

  test('no cue comes for a healthy smile, however broad', () => {
    expect(practise('smile', { seed }, side)).toEqual(thrice('even'));
    expect(practise('smile', { seed }, side, { gently: false })).not.toContain('synkinesis');
  });

  test('no cue comes for blinks, even long and frequent ones beside a weak smile', () => {
    function alter(pose: Pose | null, tMs: number) {
      const lid = 0.9 * hold(tMs % 700, 0, 350, 120);
      return pose && { ...pose, eyeBlinkLeft: lid, eyeBlinkRight: lid };
    }
    const traits = { seed, [side]: { strength: { smile: 0.3 } } };
    expect(practise('smile', traits, side, { alter })).toEqual(thrice('gentle'));
  });

  test("no cue comes for the better side's own squint when the side is unknown", () => {
    expect(practise('smile', { seed, [side]: { strength: 0 } }, 'unknown')).toEqual(
      thrice('gentle'),
    );
  });
});

test('effort and speed earn no praise', () => {
  expect(practise('smile', {}, 'left', { gently: false })).toEqual(thrice('forced'));
  expect(
    practise('smile', { dropouts: false }, 'left', { gently: false, targetPercent: 60 }),
  ).toEqual(thrice('quick'));
});

test('a still face counts only when both sides are affected', () => {
  const still = { left: { strength: 0 }, right: { strength: 0 } };
  expect(practise('smile', still, 'left')).toEqual(thrice('unseen'));
  expect(practise('smile', still, 'both')).toEqual(thrice('gentle'));
});

test('a squint on a still face brings the cue only when both sides are affected', () => {
  const traits = { left: { strength: 0, synkinesis: 0.25 }, right: { strength: 0 } };
  const hints: (Hint | null)[] = [];
  practise('smile', traits, 'left', { hints });
  expect(hints).toEqual([null, null, null]);
  expect(practise('smile', traits, 'both')).toEqual(thrice('synkinesis'));
});

test('blinks alone are not counted as closing the eyes', () => {
  function alter(_: Pose | null, tMs: number) {
    const lid = 0.9 * hold(tMs % 1000, 0, 120, 90);
    return { eyeBlinkLeft: lid, eyeBlinkRight: lid };
  }
  expect(practise('eyeClosure', {}, 'left', { alter })).toEqual(thrice('unseen'));
});
