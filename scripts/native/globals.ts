export const KNOWN_GLOBALS: string[] = [];
