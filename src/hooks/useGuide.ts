import { useState } from 'react';
import { createGuide, type Guide } from '../services/assessment/guide';
import { useLiveFace } from './useLiveFace';

export function useGuide(): Guide {
  const { feed } = useLiveFace();
  const [guide] = useState(() => createGuide(feed));
  return guide;
}
