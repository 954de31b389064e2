import {
  RESTING_CHOICES,
  RESTING_OPTIONS,
  SECTIONS,
  SECTION_KEYS,
} from '../../src/domain/sunnybrook/form';
import {
  describeSum,
  sectionTotal,
  totalsOf,
  unscoredCount,
  type DraftScores,
} from '../../src/domain/sunnybrook/scores';
import { scoresOf } from '../support/gradings';

test.each([
  ['normal normal normal 55555 00000', 100, 0, 0, 100],
  ['wide lessPronounced normal 44444 11111', 80, 10, 5, 65],
  ['narrow morePronounced pulled 24333 12213', 60, 15, 9, 36],
  ['wide absent drooped 11111 00000', 20, 20, 0, 0],
  ['wide absent drooped 11111 33333', 20, 20, 15, -15],
])('%s is %d − %d − %d = %d', (line, voluntaryTotal, restingTotal, synkinesisTotal, composite) => {
  expect(totalsOf(scoresOf(line))).toEqual({
    voluntaryTotal,
    restingTotal,
    synkinesisTotal,
    composite,
  });
});

test('the resting options score as on the form', () => {
  const printed = Object.values(RESTING_CHOICES).map(options =>
    options.map(key => `${RESTING_OPTIONS[key].label} ${RESTING_OPTIONS[key].score}`).join('; '),
  );
  expect(printed).toEqual([
    'normal 0; narrow 1; wide 1; eyelid surgery 1',
    'normal 0; absent 2; less pronounced 1; more pronounced 1',
    'normal 0; corner drooped 1; corner pulled up/out 1',
  ]);
});

test.each(SECTION_KEYS)('the %s total spans its stated range', section => {
  const ends = ['normal normal normal 11111 00000', 'wide absent drooped 55555 33333'];
  expect(ends.map(line => sectionTotal(scoresOf(line), section))).toEqual(SECTIONS[section].range);
});

test('an unfinished form has running totals, and a 0 counts as scored', () => {
  const draft: DraftScores = {
    restingScores: { eye: 'normal', cheek: 'absent' },
    voluntaryScores: { smile: 3 },
    synkinesisScores: { forehead: 0, pucker: 2 },
  };
  expect(SECTION_KEYS.map(section => unscoredCount(draft, section))).toEqual([1, 4, 3]);
  expect(describeSum(draft)).toBe('Voluntary 12 − resting 10 − synkinesis 2');
});

test.each([
  ['an item left out', 'normal normal normal 5555 00000'],
  ['a voluntary 0', 'normal normal normal 05555 00000'],
  ['a synkinesis 4', 'normal normal normal 55555 00004'],
  ['the cheek’s option for the eye', 'absent normal normal 55555 00000'],
])('%s is refused', (_, line) => {
  expect(() => scoresOf(line)).toThrow();
});
