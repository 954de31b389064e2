import {
  BufferAttribute,
  BufferGeometry,
  LinearMipmapNearestFilter,
  MathUtils,
  Matrix4,
  NoColorSpace,
  type MeshPhysicalMaterial,
  type SkinnedMesh,
} from 'three';
import { CHANNEL } from '../domain/frame';
import { shapeWeights } from '../domain/shapeWeights';
import type { StageLook } from '../types/stage';
import { readGlb } from './assets';
import { HAS_GPU } from './gpu';
import { applyMorph, takeMorphs, travelOf } from './morph';

/** One mesh of an avatar; docs/assets.md lists them. */
export interface Part {
  name: string;
  geometry: BufferGeometry;
  /** As the file has it. */
  material: MeshPhysicalMaterial;
  /** The edges of its quads, on the parts that the wireframe outlines. */
  edges: BufferGeometry | null;
}

/** An avatar that can be posed. */
export interface Rig {
  parts: Part[];
  /** From the resting pose to the present one. */
  joints: Matrix4[];
  pose(channels: number[], look: StageLook): void;
  dispose(): void;
}

const OUTLINED = ['skin', 'top'];
/** Among the six indices of a quad, a b c a c d. */
const CORNERS = [0, 1, 2, 5];

function quadEdges({ index, attributes }: BufferGeometry): BufferGeometry {
  const ends = new Map<number, number[]>();
  for (let quad = 0; quad < index!.count; quad += 6) {
    CORNERS.forEach((corner, at) => {
      const a = index!.getX(quad + corner);
      const b = index!.getX(quad + CORNERS[(at + 1) % 4]);
      ends.set(Math.min(a, b) * attributes.position.count + Math.max(a, b), [a, b]);
    });
  }
  const edges = new BufferGeometry().setIndex([...ends.values()].flat());
  Object.entries(attributes).forEach(([name, shared]) => edges.setAttribute(name, shared));
  return edges;
}

function partOf({ name, geometry, material }: SkinnedMesh): Part {
  const { position } = geometry.attributes;
  const restX = Float32Array.from({ length: position.count }, (_, at) => position.getX(at));
  geometry.setAttribute('restX', new BufferAttribute(restX, 1));
  const { map } = material as MeshPhysicalMaterial;
  if (map) {
    // The shader decodes sRGB once a pixel, where software GL would do so for every texel.
    map.colorSpace = NoColorSpace;
    map.minFilter = HAS_GPU ? map.minFilter : LinearMipmapNearestFilter;
  }
  const edges = OUTLINED.includes(name) ? quadEdges(geometry) : null;
  return { name, geometry, material: material as MeshPhysicalMaterial, edges };
}

export async function loadRig(avatarId: string): Promise<Rig> {
  const { scene } = await readGlb(avatarId);
  const meshes = scene.getObjectsByProperty('type', 'SkinnedMesh') as SkinnedMesh[];
  const skin = scene.getObjectByName('skin') as SkinnedMesh;
  const { bones, boneInverses } = skin.skeleton;
  const joints = bones.map(() => new Matrix4());

  const morphs = meshes.flatMap(takeMorphs);
  const skinShape = morphs.find(morph => morph.attribute === skin.geometry.attributes.position)!;
  const [travel, measureTravel] = travelOf(skinShape);
  skin.geometry.setAttribute('travel', travel);
  const parts = meshes.map(partOf);

  function turn(joint: string, ...degrees: number[]): void {
    const [pitch = 0, yaw = 0, roll = 0] = degrees.map(MathUtils.degToRad);
    skin.skeleton.getBoneByName(joint)!.rotation.set(pitch, yaw, roll, 'YXZ');
  }

  return {
    parts,
    joints,
    pose(channels, { headStill, heatFrom }) {
      const weights = shapeWeights(channels);
      morphs.forEach(morph => applyMorph(morph, weights));
      if (heatFrom) {
        const resting = shapeWeights(heatFrom);
        measureTravel(weights.map((weight, at) => Math.max(0, weight - resting[at])));
      }
      turn('head', ...(headStill ? [] : channels.slice(CHANNEL.headPitch, CHANNEL.headRoll + 1)));
      turn('eyeLeft', channels[CHANNEL.eyeLeftPitch], channels[CHANNEL.eyeLeftYaw]);
      turn('eyeRight', channels[CHANNEL.eyeRightPitch], channels[CHANNEL.eyeRightYaw]);
      bones.forEach((bone, at) => {
        bone.updateWorldMatrix(true, false);
        joints[at].multiplyMatrices(bone.matrixWorld, boneInverses[at]);
      });
    },
    dispose() {
      for (const { geometry, edges, material } of parts) {
        [geometry, edges, material.map, material.normalMap].forEach(held => held?.dispose());
      }
    },
  };
}
