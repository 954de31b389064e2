import type { Vector3 } from 'three';
import type { Look } from '../looks';
import { lerp, ramp, range, spreadOverSphere, vec } from '../maths';
import { grain } from '../paint/picture';
import type { Scalp } from './scalp';

/** One ribbon of hair. `layer` runs from 0 against the scalp to 1 on the outside. */
export interface Lock {
  path: Vector3[];
  /** The point that the ribbon faces away from. */
  behind: (point: Vector3) => Vector3;
  widthMm: number;
  layer: number;
}

type Style = (scalp: Scalp, random: () => number) => Lock[];

function roots({ centre, insideMm, lifted }: Scalp, perSphere: number, marginMm = 1): Vector3[] {
  return spreadOverSphere(perSphere)
    .map(way => lifted(way.add(centre), 0))
    .filter(root => insideMm(root) > marginMm);
}

/** Roots in pairs, one on each side of a parting. */
function parting({ centre, lifted }: Scalp, x: number, count: number): Vector3[] {
  return range(count).map(at =>
    lifted(
      vec(0, 0, 90)
        .applyAxisAngle(vec(-1), 0.6 + at / 42)
        .add(centre)
        .setX(x),
      0,
    ).setX(x + (at % 2 ? 0.1 : -0.1)),
  );
}

/** Follows a comb over the skull. */
function combed(
  scalp: Scalp,
  root: Vector3,
  steps: number,
  lengthMm: number,
  comb: (point: Vector3) => Vector3,
): Vector3[] {
  const path = [root];
  for (const step of range(steps)) {
    const here = path[step];
    const move = comb(here)
      .projectOnPlane(here.clone().sub(scalp.centre))
      .setLength(lengthMm / steps);
    path.push(scalp.lifted(move.add(here), 0));
  }
  return path;
}

function short(topMm: number, volumeMm: number, sweep: number): Style {
  return (scalp, random) =>
    roots(scalp, 1050).map(root => {
      const layer = random();
      const onTop = ramp(35, 70, root.y);
      const stray = vec(random() - 0.5, random() - 0.5, 0).multiplyScalar(0.22);
      const comb = ({ y, z }: Vector3): Vector3 =>
        vec(
          lerp(-sweep, 0.2, ramp(30, 50, root.x)) * onTop,
          lerp(-0.9, 0.5, ramp(10, 70, y) * ramp(-90, -20, z)),
          -0.8,
        ).add(stray);
      const lengthMm = lerp(lerp(9, 34, ramp(0, 26, scalp.insideMm(root))), topMm, onTop);
      const heightMm =
        lerp(3, volumeMm, ramp(35, 85, root.y)) *
        lerp(0.2, 1, layer) *
        (1 + 0.12 * grain(root, 24));
      const path = combed(scalp, root, 4, lengthMm, comb).map((point, at) =>
        scalp.lifted(point, 1 + heightMm * [0, 0.8, 1, 0.9, 0.6][at]),
      );
      return { path, behind: () => scalp.centre, widthMm: lerp(12, 17, onTop), layer };
    });
}

function curly(volumeMm: number, tuftMm: number): Style {
  return (scalp, random) =>
    roots(scalp, 2700, 3).map(root => {
      const layer = random();
      const inside = scalp.insideMm(root);
      const widthMm = lerp(9, tuftMm, ramp(2, 16, inside));
      const heightAt = (point: Vector3): number =>
        1.5 +
        volumeMm *
          Math.sqrt(layer * ramp(0, 38, scalp.insideMm(point))) *
          lerp(0.5, 1, ramp(-30, 50, point.y)) *
          (1 + 0.08 * grain(root, 16));
      const half = vec(random() - 0.5, random() - 0.5, random() - 0.5)
        .projectOnPlane(root.clone().sub(scalp.centre))
        .setLength(widthMm / 2);
      const ends = [root.clone().sub(half), root.clone().add(half)];
      const path = ends.map((end, at) => scalp.lifted(end, heightAt(end) * lerp(0.94, 1.06, at)));
      return { path, behind: () => scalp.centre, widthMm, layer };
    });
}

const bun: Style = (scalp, random) => {
  const tie = scalp.lifted(vec(0, 0.5, -0.86).add(scalp.centre), 0);
  const knot = scalp.lifted(tie, 24);
  const drawnBack = [...parting(scalp, 12, 32), ...roots(scalp, 400, 1)].map(root => {
    const layer = random();
    const comb = (point: Vector3): Vector3 =>
      tie
        .clone()
        .sub(point)
        .normalize()
        .addScaledVector(
          vec(Math.sign(root.x - 12), -0.48, 0),
          1.5 * ramp(-60, 10, point.z) * ramp(15, 60, point.y),
        );
    const heightMm = lerp(1.5, 10, layer) * (1 + 0.15 * grain(root, 22));
    const path = combed(scalp, root, 9, root.distanceTo(tie) * 1.1, comb).map((point, at) =>
      scalp.lifted(point, 1.5 + heightMm * [0, 0.5, 0.8, 0.95, 1, 1, 1, 0.9, 0.7, 0.5][at]),
    );
    return { path, behind: () => scalp.centre, widthMm: 22, layer };
  });
  const wound = spreadOverSphere(36).map(way => {
    const layer = random();
    const axis = vec(random() - 0.5, 1, -1)
      .projectOnPlane(way)
      .normalize();
    const path = range(7).map(at =>
      way
        .clone()
        .applyAxisAngle(axis, (at - 3) * 0.45)
        .multiplyScalar(lerp(28, 36, layer))
        .add(knot),
    );
    return { path, behind: () => knot, widthMm: 22, layer };
  });
  return [...drawnBack, ...wound];
};

const bob: Style = (scalp, random) => {
  const { centre, lifted } = scalp;
  const partX = 16;
  const underneath = range(48).map(at =>
    lifted(
      vec()
        .setFromCylindricalCoords(80, lerp(1.45, 4.83, at / 47), 14)
        .add(centre),
      0,
    ),
  );
  const all = [
    ...parting(scalp, partX, 60),
    ...underneath,
    ...roots(scalp, 300).filter(({ y }) => y > centre.y + 4),
  ];
  return all.map(root => {
    const side = Math.sign(root.x - partX);
    const layer = lerp(ramp(20, 100, root.y), random(), 0.6);
    const comb = ({ z }: Vector3): Vector3 =>
      vec(
        side * ramp(-50, 5, z - centre.z),
        -0.7,
        -0.62 * ramp(25, 70, z - centre.z) - ramp(0, -50, z - centre.z),
      );
    const fall = combed(scalp, root, 40, 200, comb).filter(({ y }) => y > centre.y);
    const heightMm = underneath.includes(root)
      ? lerp(9 * ramp(-30, -10, root.z - centre.z), 11, random())
      : lerp(7, 15, layer) + 2 * grain(root, 25);
    const over = [0, 0.08, 0.2, 0.35, 0.5, 0.66, 0.83, 1].map(share =>
      lifted(
        fall[Math.round(share * (fall.length - 1))].clone().add(vec(0, -share, 0)),
        1.5 + heightMm * Math.sqrt(share),
      ),
    );
    const leaves = over[over.length - 1];
    const endY = -104 - 14 * random();
    const hanging = [
      [0.3, 1.02],
      [0.56, 0.99],
      [0.8, 0.91],
      [1, 0.78],
    ].map(([down, flare]) =>
      vec(leaves.x * flare, lerp(leaves.y, endY, down), lerp(centre.z, leaves.z, flare)),
    );
    return {
      path: [...over, ...hanging],
      behind: ({ y }) => vec(0, Math.min(y, centre.y), centre.z),
      widthMm: 22,
      layer,
    };
  });
};

export const HAIR_STYLES: Record<
  Look['hairStyle'],
  { locks: Style; isCurly?: boolean; hangsLoose?: boolean }
> = {
  bun: { locks: bun },
  bob: { locks: bob, hangsLoose: true },
  parted: { locks: short(56, 14, 1) },
  swept: { locks: short(60, 12, 0.45) },
  coils: { locks: curly(24, 24), isCurly: true },
  crop: { locks: curly(4, 16), isCurly: true },
};
