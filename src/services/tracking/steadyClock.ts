const JUMP_MS = 3000;

/**
 * Passes a tracker's times on as they are, unless its clock leaps by more than the time that really
 * passed. Left alone, a leap back would drop every later frame, and one forward end the recording.
 */
export function createSteadyClock(): (timestampMs: number) => number {
  let lastMs = NaN;
  let lastArrivalMs = 0;
  let offsetMs = 0;
  return timestampMs => {
    const arrivalMs = performance.now();
    const stepMs = timestampMs - lastMs;
    const leapMs = stepMs - (arrivalMs - lastArrivalMs);
    if (Math.abs(stepMs) > JUMP_MS && Math.abs(leapMs) > JUMP_MS) {
      offsetMs -= leapMs;
    }
    lastMs = timestampMs;
    lastArrivalMs = arrivalMs;
    return timestampMs + offsetMs;
  };
}
