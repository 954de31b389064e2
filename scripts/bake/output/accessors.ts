import type { Accessor, Document, WriterContext } from '@gltf-transform/core';
import { KHRMeshQuantization } from '@gltf-transform/extensions';
import { clamp } from '../maths';

const FORMATS = {
  int8: { Type: Int8Array, least: -1, steps: 127 },
  uint8: { Type: Uint8Array, least: 0, steps: 255 },
  int16: { Type: Int16Array, least: -1, steps: 32767 },
  uint16: { Type: Uint16Array, least: 0, steps: 65535 },
};

type Numbers = Parameters<Accessor['setArray']>[0];

export function accessor(
  document: Document,
  type: ReturnType<Accessor['getType']>,
  numbers: Numbers,
): Accessor {
  const [buffer] = document.getRoot().listBuffers();
  return document.createAccessor('', buffer).setType(type).setArray(numbers);
}

/** Vectors of numbers within ±1, stored as whole numbers. */
export function quantised(
  document: Document,
  format: keyof typeof FORMATS,
  rows: number[][],
): Accessor {
  const { Type, least, steps } = FORMATS[format];
  const numbers = new Type(
    rows
      .flat()
      .map(value => Math.sign(value) * Math.round(Math.abs(clamp(value, least, 1)) * steps)),
  );
  return accessor(document, `VEC${rows[0].length as 2 | 3 | 4}`, numbers).setNormalized(true);
}

/** glTF Transform 4.5 writes zeros for a sparse accessor that is normalised, so the flag waits. */
export const sparse = (values: Accessor): Accessor => values.setNormalized(false).setSparse(true);

/** Sets that flag once the numbers are written. */
export class SparseQuantization extends KHRMeshQuantization {
  override write({ jsonDoc }: WriterContext): this {
    jsonDoc.json.accessors
      ?.filter(written => written.sparse || written.bufferView === undefined)
      .forEach(written => (written.normalized = true));
    return this;
  }
}
