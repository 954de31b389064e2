/** React Native has it, but its types leave it out. */
declare const performance: { now(): number };
