import { CHANNEL_COUNT, newFrame, type Frame } from '../../domain/frame';
import { mirrorFrame } from '../../domain/mirror';
import { FRONT_VIEW, type Orbit } from '../../domain/orbit';
import type { MirrorMode } from '../../types/model/mask';

const spare = newFrame();
const thousandths = new Int32Array(CHANNEL_COUNT);

/** A frame as the text of a `PoseMessage`. Whole numbers are far quicker to print than fractions. */
export function poseMessage(frame: Frame, mode: MirrorMode, orbit: Orbit = FRONT_VIEW): string {
  const shown = mirrorFrame(frame, mode, spare);
  for (let at = 0, count = thousandths.length; at < count; at++) {
    thousandths[at] = shown[at] * 1000;
  }
  return `{"type":"pose","channels":[${thousandths.join()}],"orbit":${JSON.stringify(orbit)}}`;
}
