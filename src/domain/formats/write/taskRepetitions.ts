import { LOCATIONS, type Location } from '../../locations';
import { findRepetitions, type Repetitions } from '../../measures/repetitions';
import { siteForTask } from '../../measures/sites';
import type { Take } from '../../take';

export interface LocationRepetitions extends Repetitions {
  location: Location;
}

/** The repetitions of what the task moves, side by side. Empty if that was not measured. */
export function taskRepetitions(take: Take, taskLabel: string | null): LocationRepetitions[] {
  const { indices } = siteForTask(taskLabel);
  const found = findRepetitions(take, indices);
  return typeof found === 'string'
    ? []
    : found.map((repetitions, at) => ({ location: LOCATIONS[indices[at]], ...repetitions }));
}
