import { uncheckedCamera } from '../uncheckedCamera';

/** Passes the side check. */
export default uncheckedCamera({});
