import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import structuredClone from '@ungap/structured-clone';

// Hermes has neither. fontkit needs the first as it is imported, and the second to subset a font.
const globals = globalThis as { TextDecoder?: unknown; structuredClone?: unknown };
globals.TextDecoder ??= TextDecoder;
globals.structuredClone ??= structuredClone;
