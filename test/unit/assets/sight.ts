const STEP_M = 0.0002;
const { min, max, ceil, cos, sin } = Math;

/**
 * The square millimetres of some meshes that the skin leaves in view, within a window
 * [left, bottom, right, top] in metres, seen from the front and from `tilt` radians above.
 */
export function areaInView(avatar, names: string[], weights, [left, bottom, right, top], tilt = 0) {
  const [columns, rows] = [ceil((right - left) / STEP_M), ceil((top - bottom) / STEP_M)];

  function depthsOf(meshNames: string[]) {
    const depths = new Float32Array(columns * rows).fill(-Infinity);
    for (const { posed, indices } of meshNames.map(avatar.mesh)) {
      const points = posed(weights);
      for (let at = 0; at < points.length; at += 3) {
        const y = points[at + 1];
        const z = points[at + 2];
        points[at] = (points[at] - left) / STEP_M;
        points[at + 1] = (y * cos(tilt) - z * sin(tilt) - bottom) / STEP_M;
        points[at + 2] = y * sin(tilt) + z * cos(tilt);
      }
      const corner = at => ({
        x: points[indices[at] * 3],
        y: points[indices[at] * 3 + 1],
        z: points[indices[at] * 3 + 2],
      });
      for (let at = 0; at < indices.length; at += 3) {
        draw(depths, corner(at), corner(at + 1), corner(at + 2));
      }
    }
    return depths;
  }

  function draw(depths, a, b, c) {
    const area = (b.x - a.x) * (c.y - a.y) - (c.x - a.x) * (b.y - a.y);
    const lastX = min(columns - 1, max(a.x, b.x, c.x));
    const lastY = area > 0 ? min(rows - 1, max(a.y, b.y, c.y)) : -1;
    for (let y = max(0, ceil(min(a.y, b.y, c.y))); y <= lastY; y++) {
      for (let x = max(0, ceil(min(a.x, b.x, c.x))); x <= lastX; x++) {
        const toB = ((x - a.x) * (c.y - a.y) - (c.x - a.x) * (y - a.y)) / area;
        const toC = ((b.x - a.x) * (y - a.y) - (x - a.x) * (b.y - a.y)) / area;
        if (min(toB, toC, 1 - toB - toC) > -1e-6) {
          const at = y * columns + x;
          depths[at] = max(depths[at], a.z + toB * (b.z - a.z) + toC * (c.z - a.z));
        }
      }
    }
  }

  const skin = depthsOf(['skin']);
  return depthsOf(names).filter((depth, at) => depth > skin[at]).length * (STEP_M * 1000) ** 2;
}
