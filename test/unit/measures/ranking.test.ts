import { rankSites, summariseSites } from '../../../src/domain/measures/ranking';
import { siteForTask } from '../../../src/domain/measures/sites';
import { SCRIPTED, hold, scriptedTake } from '../../standins/faceScript';

function face(tMs: number) {
  const [brief, long] = [hold(tMs, 500, 1000), hold(tMs, 1500, 9000)];
  return {
    mouthSmileLeft: 0.8 * brief,
    mouthSmileRight: 0.2 * brief,
    browDownLeft: 0.3 * long,
    browDownRight: 0.6 * long,
    browOuterUpLeft: 0.6 * brief,
    browOuterUpRight: 0.6 * brief,
    mouthFrownLeft: 0.3,
    mouthFrownRight: 0.7,
    mouthPressLeft: 0.1,
    eyeLookOutLeft: long,
  };
}

const summaries = summariseSites(
  scriptedTake(face, 10000, {
    tracker: { ...SCRIPTED, unmeasured: ['tongueOut'], coupled: ['browOuterUp'] },
  }),
);

test('the table holds all 52 locations: moving pairs, still ones, gaze, then the rest', () => {
  const groups = rankSites(summaries, 'balance');
  expect(groups.map(({ group, rows }) => [group, rows.length, rows[0].site.key])).toEqual([
    ['moving', 3, 'mouthSmile'],
    ['still', 11, 'mouthFrown'],
    ['gaze', 4, 'eyeLookOut'],
    ['unpaired', 15, 'cheekPuff'],
    ['unmeasured', 1, 'tongueOut'],
  ]);
  expect(groups[0].rows.map(row => row.balance)).toEqual([0.25, 0.5, 'coupled']);
  expect(new Set(summaries.flatMap(row => row.site.indices)).size).toBe(52);
});

test('the index can order it instead', () => {
  const [moving, still] = rankSites(summaries, 'symmetryIndex');
  expect([moving.rows[0].site.key, still.rows[0].site.key]).toEqual(['browDown', 'mouthPress']);
});

test('a task suggests its location, and the smile otherwise', () => {
  expect(
    ['Lip pucker', 'Blinking at rest', 'Counting', null].map(task => siteForTask(task).key),
  ).toEqual(['mouthPucker', 'eyeBlink', 'mouthSmile', 'mouthSmile']);
});
