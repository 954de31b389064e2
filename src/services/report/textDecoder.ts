import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Hermes has none, and fontkit needs one for ASCII and UTF-16 from the moment that it is imported.
(globalThis as { TextDecoder?: unknown }).TextDecoder ??= TextDecoder;
