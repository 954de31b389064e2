import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const readAsset = (name: string) =>
  readFileSync(join(__dirname, '../../../src/assets', name));

const WIDTHS = { SCALAR: 1, VEC2: 2, VEC3: 3, VEC4: 4 };
const COMPONENTS = {
  5120: [Int8Array, 127],
  5121: [Uint8Array, 255],
  5122: [Int16Array, 32767],
  5123: [Uint16Array, 65535],
  5126: [Float32Array, 1],
};

/** Reads an avatar by the glTF specification alone, so that it shares no mistake with the bake. */
export function readAvatar(id: string) {
  const file = readAsset(`avatars/${id}.glb`);
  const jsonEnd = 20 + file.readUInt32LE(12);
  const json = JSON.parse(file.toString('utf8', 20, jsonEnd));
  const { buffer } = new Uint8Array(file.subarray(jsonEnd + 8));

  const view = ({ bufferView, byteOffset = 0 }, componentType, length) =>
    new COMPONENTS[componentType][0](
      buffer,
      json.bufferViews[bufferView].byteOffset + byteOffset,
      length,
    );

  function read(index: number) {
    const accessor = json.accessors[index];
    const { count, componentType, sparse } = accessor;
    const [Type, steps] = COMPONENTS[componentType];
    const width = WIDTHS[accessor.type];
    const values = new Float32Array(count * width);
    const copy = (from, stride, rows, rowOf) => {
      for (let row = 0; row < rows; row++) {
        for (let axis = 0; axis < width; axis++) {
          values[rowOf(row) * width + axis] =
            from[row * stride + axis] / (accessor.normalized ? steps : 1);
        }
      }
    };
    if (accessor.bufferView !== undefined) {
      const stride =
        json.bufferViews[accessor.bufferView].byteStride / Type.BYTES_PER_ELEMENT || width;
      copy(view(accessor, componentType, count * stride), stride, count, row => row);
    }
    if (sparse) {
      const rows = view(sparse.indices, sparse.indices.componentType, sparse.count);
      copy(
        view(sparse.values, componentType, sparse.count * width),
        width,
        sparse.count,
        row => rows[row],
      );
    }
    return values;
  }

  function mesh(name: string) {
    const { primitives, extras } = json.meshes.find(candidate => candidate.name === name);
    const [{ attributes, indices, targets }] = primitives;
    const shapes: string[] = extras?.targetNames ?? [];
    const attribute = (semantic: string) => read(attributes[semantic]);
    const moves = (key: string) => read(targets[shapes.indexOf(key)].POSITION);
    const posed = (weights: Record<string, number>) => {
      const points = attribute('POSITION');
      for (const [key, weight] of Object.entries(weights).filter(([shape]) =>
        shapes.includes(shape),
      )) {
        moves(key).forEach((move, at) => (points[at] += move * weight));
      }
      return points;
    };
    return { shapes, indices: read(indices), attribute, moves, posed };
  }

  return { json, sizeBytes: file.length, mesh };
}
