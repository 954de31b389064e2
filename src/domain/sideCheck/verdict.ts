import { mappingBetween, type SideMapping } from '../sides';
import { ALL_MOVES, type Move } from './moves';
import { TRIES, type Seen } from './trial';

export type Verdict = 'correct' | 'reversed' | 'unclear';

/** Every try of each movement that has been made. */
export type Findings = Partial<Record<Move, Seen[]>>;

/** One missed try is forgiven, except in a reversal, which changes recordings. */
export function verdictOf(tries: Seen[]): Verdict {
  const count = (side: Seen): number => tries.filter(seen => seen === side).length;
  if (count('right') === TRIES) {
    return 'reversed';
  }
  return count('right') === 0 && count('left') >= TRIES - 1 ? 'correct' : 'unclear';
}

export function movesFound(findings: Findings, verdict: Verdict): Move[] {
  return ALL_MOVES.filter(move => findings[move] && verdictOf(findings[move]) === verdict);
}

/** The frames were seen through `current`, so a reversal flips that part of it. */
export function correctedMapping(current: SideMapping, findings: Findings): SideMapping {
  const reversed = movesFound(findings, 'reversed');
  return mappingBetween(current, {
    pairs: reversed.includes('pairs'),
    directions: reversed.includes('directions'),
    angles: reversed.includes('angles'),
  });
}
