import { swapSides } from '../../../src/domain/sides';
import type { Take } from '../../../src/domain/take';

export function mirrored(take: Take): Take {
  const data = take.data.slice();
  swapSides(data, { pairs: true, directions: true, angles: true });
  return { ...take, data };
}
