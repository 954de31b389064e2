import { EXPRESSIONS } from '../../src/domain/expressions';
import { sunnybrookScores } from '../../src/domain/sunnybrook/scores';

const byExpression = (digits: string) =>
  Object.fromEntries(EXPRESSIONS.map((expression, at) => [expression, Number(digits[at])]));

/** A whole form in a line: eye, cheek and mouth at rest, then five voluntary and five synkinesis digits. */
export function scoresOf(line: string) {
  const [eye, cheek, mouth, voluntary, synkinesis] = line.split(' ');
  return sunnybrookScores.parse({
    restingScores: { eye, cheek, mouth },
    voluntaryScores: byExpression(voluntary),
    synkinesisScores: byExpression(synkinesis),
  });
}
