import { uncheckedCamera } from '../uncheckedCamera';

/** Can hardly wink. */
export default uncheckedCamera({ pairs: 0.15 });
