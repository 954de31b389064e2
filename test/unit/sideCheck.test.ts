import { newFrame } from '../../src/domain/frame';
import { ALL_MOVES, MOVES, movesFor, type Move } from '../../src/domain/sideCheck/moves';
import { createTrial } from '../../src/domain/sideCheck/trial';
import { correctedMapping, movesFound, verdictOf } from '../../src/domain/sideCheck/verdict';
import { UNSWAPPED, swapSides } from '../../src/domain/sides';
import { SCRIPTED, writePose } from '../standins/faceScript';
import { sideCheckPerson } from '../standins/sideCheckPerson';

type Person = ReturnType<typeof sideCheckPerson>;

function tries(move: Move, person: Person, { mapping = UNSWAPPED, rateHz = 20 } = {}) {
  const trial = createTrial(move);
  const frame = newFrame();
  for (let tMs = 5000; ; tMs += 1000 / rateHz) {
    swapSides(writePose(frame, person.script(tMs)), mapping);
    const kind = trial.advance(frame, tMs)?.kind;
    if (kind === 'done') {
      return trial.seen();
    }
    if (kind === 'move' || kind === 'relax') {
      person.hear(kind === 'move' ? MOVES[move].call : MOVES[move].release);
    }
  }
}

const check = (person: Person, options = {}) =>
  Object.fromEntries(ALL_MOVES.map(move => [move, tries(move, person, options)]));

const MAPPINGS = [0, 1, 2, 3, 4, 5, 6, 7].map(bits => ({
  pairs: !!(bits & 1),
  directions: !!(bits & 2),
  angles: !!(bits & 4),
}));

it.each(MAPPINGS)('finds the fault %j, whatever an earlier check concluded', fault => {
  const seenAs = Object.fromEntries(ALL_MOVES.map(move => [move, fault[move] ? -1 : 1]));
  for (const mapping of MAPPINGS) {
    const findings = check(sideCheckPerson(seenAs), { mapping });
    expect(movesFound(findings, 'unclear')).toEqual([]);
    expect(correctedMapping(mapping, findings)).toEqual(fault);
  }
});

it.each([
  [60, 1200],
  [8, 400],
])('passes at %i Hz for someone who reacts in %i ms', (rateHz, lateMs) => {
  expect(movesFound(check(sideCheckPerson({}, lateMs), { rateHz }), 'correct')).toEqual(ALL_MOVES);
});

it('never takes lateness for a reversal', () => {
  for (let lateMs = 0; lateMs <= 5000; lateMs += 250) {
    expect(movesFound(check(sideCheckPerson({}, lateMs)), 'reversed')).toEqual([]);
  }
});

it('finds nothing in slight movements, a resting droop or a face lost in the hold', () => {
  const slight = sideCheckPerson({ pairs: -0.2, directions: -0.2, angles: -0.2 });
  const drooping = {
    script: () => ({ eyeBlinkRight: 0.6, mouthRight: 0.4, headYaw: -20 }),
    hear() {},
  };
  expect(movesFound(check(slight), 'unclear')).toEqual(ALL_MOVES);
  expect(movesFound(check(drooping), 'unclear')).toEqual(ALL_MOVES);

  const { script, hear } = sideCheckPerson({ angles: -3 });
  const lost = (tMs: number) => (script(tMs)!.headYaw! < -50 ? null : script(tMs));
  expect(tries('angles', { script: lost, hear })).toEqual([null, null, null]);
});

it.each([
  [['left', 'left', null], 'correct'],
  [['left', null, null], 'unclear'],
  [['left', 'left', 'right'], 'unclear'],
  [['right', 'right', null], 'unclear'],
  [['right', 'right', 'right'], 'reversed'],
] as const)('judges %j %s', (seen, verdict) => {
  expect(verdictOf([...seen])).toBe(verdict);
});

it('leaves out a movement that the tracker cannot see', () => {
  expect(movesFor({ ...SCRIPTED, unmeasured: ['mouthLeft'] })).toEqual(['pairs', 'angles']);
});
