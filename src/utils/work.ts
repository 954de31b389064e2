/** Handed to long work, which awaits it between its steps. */
export interface Work {
  /** Reports the share done, lets the screen draw, and throws if the user has cancelled. */
  step(share: number): Promise<void>;
}

/** Thrown through long work that the user has called off. */
export class Cancelled extends Error {}
