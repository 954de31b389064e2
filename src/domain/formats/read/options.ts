import { z } from 'zod';
import { numberIn } from './csvText';

export const TIME_UNITS = {
  s: { name: 'seconds', ms: 1000 },
  ms: { name: 'milliseconds', ms: 1 },
  us: { name: 'microseconds', ms: 1e-3 },
  ns: { name: 'nanoseconds', ms: 1e-6 },
};
export type TimeUnit = keyof typeof TIME_UNITS;
export const TIME_UNIT_KEYS = Object.keys(TIME_UNITS) as TimeUnit[];

/** A frame rate as a person types it. */
export const typedRate = z
  .string()
  .transform(numberIn)
  .refine(rateHz => rateHz >= 1 && rateHz <= 1000, 'Give a rate from 1 to 1000 frames a second');

/** The answers to what a file leaves unclear. */
export const readOptions = z
  .object({
    /** For a time column whose name gives no unit. */
    timeUnit: z.enum(TIME_UNIT_KEYS),
    /** For a file with no usable times. */
    rateHz: typedRate,
    /** For a Live Link Face file that does not show which header it had. */
    liveLinkHeader: z.enum(['newer', 'older']),
    /** Exchanges left and right after the file is read in the usual way. */
    swapSides: z.boolean(),
  })
  .partial();

export type ReadOptions = z.output<typeof readOptions>;
