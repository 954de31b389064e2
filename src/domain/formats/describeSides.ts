import type { Reading } from './read/reading';

/** How a file's sides were read, for the user to check. */
export function describeSides({
  sides,
  sidesAdvice,
}: Pick<Reading, 'sides' | 'sidesAdvice'>): string {
  const pairs = sides.pairs
    ? 'Read as mirrored: left in the file is the subject’s right.'
    : 'Left in the file is read as the subject’s left.';
  const rest = `Sideways jaw and mouth movements and the angles are ${sides.directions ? 'read as mirrored' : 'kept as written'}.`;
  return [pairs, sides.directions !== sides.pairs && rest, !sides.pairs && sidesAdvice]
    .filter(Boolean)
    .join(' ');
}
