import { uncheckedCamera } from '../uncheckedCamera';

/** Swaps the pairs and the angles, but not the four directions. */
export default uncheckedCamera({ pairs: -1, angles: -1 });
