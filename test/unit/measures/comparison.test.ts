import { measureExpression } from '../../../src/domain/assessment/measureExpression';
import { readExpressions } from '../../../src/domain/assessment/reading';
import { latestTwo, mapBoth, sharedStep } from '../../../src/domain/comparison/choices';
import { expressionDifferences, siteDifferences } from '../../../src/domain/comparison/differences';
import { linedUp } from '../../../src/domain/comparison/lineUp';
import type { FigureRow } from '../../../src/domain/measures/figure';
import { summariseSite } from '../../../src/domain/measures/ranking';
import { SITE } from '../../../src/domain/measures/sites';
import { statistic } from '../../../src/domain/measures/summary';
import { trackedFrames } from '../../../src/domain/measures/trace';
import type { Take } from '../../../src/domain/take';
import { newRecording } from '../../../src/services/database/takes';
import type { Recording } from '../../../src/types/model/recording';
import type { AffectedSide } from '../../../src/types/model/subject';
import { SCRIPTED, hold, scriptedTake } from '../../standins/faceScript';

const smile = (left: number, right: number, startMs = 1200) =>
  scriptedTake(
    tMs => ({
      mouthSmileLeft: left * hold(tMs, startMs, 3200),
      mouthSmileRight: right * hold(tMs, startMs + 100, 3200),
    }),
    5000,
  );
const summary = (take: Take) => summariseSite(trackedFrames(take), SITE.mouthSmile);
const byLabel = (rows: FigureRow[]) => Object.fromEntries(rows.map(row => [row.label, row.cells]));
const still = smile(0, 0);
const recording = (id: string, details: Partial<Recording> = {}) =>
  newRecording(still, { id, subjectId: 's', taskLabel: details.step, ...details });

test('it starts on the latest two assessments, and not on a step that was cut short', () => {
  const recordings = [
    recording('loose'),
    recording('cut', { assessmentId: '3', step: 'smile', status: 'backgrounded' }),
    recording('2-snarl', { assessmentId: '2', step: 'snarl' }),
    recording('2-smile', { assessmentId: '2', step: 'smile' }),
    recording('1-smile', { assessmentId: '1', step: 'smile' }),
  ];
  expect(latestTwo(recordings)).toEqual(['1-smile', '2-smile']);
  expect([1, 2, 3].map(at => sharedStep([recordings[4], recordings[at]]))).toEqual([
    null,
    null,
    'smile',
  ]);
});

test('without two assessments it starts on the latest task, and the time before', () => {
  const recordings = ['Snarl', 'Rest', 'Snarl'].map((taskLabel, at) =>
    recording(`r${at}`, { taskLabel }),
  );
  expect([3, 2, 1, 0].map(count => latestTwo(recordings.slice(0, count)))).toEqual([
    ['r2', 'r0'],
    ['r1', 'r0'],
    [undefined, 'r0'],
    [undefined, undefined],
  ]);
});

test('a figure that cannot be taken has a reason and no change', () => {
  expect(byLabel(siteDifferences([summary(still), summary(smile(0.8, 0.4))]))).toMatchObject({
    Balance: ['too little movement', expect.stringMatching(/^0\.\d\d$/), '–'],
    'Right peak': ['0.00', '0.40', '+0.40'],
  });
});

test('ratios of different sides have no change between them', () => {
  const rows = (affected: AffectedSide) =>
    byLabel(
      expressionDifferences(
        mapBoth([smile(0.8, 0.4), smile(0.4, 0.5)], take => {
          const measures = measureExpression(take, 'smile', [{ startMs: 1000, endMs: 3000 }]);
          return readExpressions([measures], affected, SCRIPTED, 'right').expressions.smile;
        }),
      ),
    );
  expect(rows('right')).toMatchObject({
    Ratio: ['50%', '125%', '+75'],
    'Left excursion': ['0.80', '0.40', '−0.40'],
    'Right lag, ms': ['100', '100', '0'],
  });
  expect(rows('unknown').Ratio).toEqual(['50%', '80%', '–']);
});

test('lining up skips the longer wait, and needs a movement in both', () => {
  const [late, prompt] = [smile(0.8, 0.4, 2000), smile(0.8, 0.4, 500)];
  for (const takes of [
    [late, prompt],
    [prompt, late],
  ] as const) {
    const peaks = linedUp(takes, SITE.mouthSmile)!.map(take =>
      statistic(summary(take).statistics[0], 'peakTMs'),
    );
    expect(peaks).toEqual([800, 800]);
  }
  expect(linedUp([still, late], SITE.mouthSmile)).toBeNull();
});
