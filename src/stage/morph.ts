import {
  BufferAttribute,
  DynamicDrawUsage,
  type InterleavedBufferAttribute,
  type Mesh,
} from 'three';
import { CHANNEL, type ChannelKey } from '../domain/frame';

/** What one shape adds to an attribute, and where. */
interface Target {
  channel: number;
  places: Uint32Array;
  deltas: Float32Array;
}

export interface Morph {
  attribute: BufferAttribute;
  rest: Float32Array;
  targets: Target[];
}

function floatsOf(attribute: BufferAttribute | InterleavedBufferAttribute): Float32Array {
  const { count, itemSize } = attribute;
  const floats = new Float32Array(count * itemSize);
  for (let vertex = 0, at = 0; vertex < count; vertex++) {
    for (let part = 0; part < itemSize; part++) {
      floats[at++] = attribute.getComponent(vertex, part);
    }
  }
  return floats;
}

function targetOf(channel: number, dense: Float32Array): Target {
  const places: number[] = [];
  for (let at = 0; at < dense.length; at++) {
    if (dense[at] !== 0) {
      places.push(at);
    }
  }
  return {
    channel,
    places: new Uint32Array(places),
    deltas: new Float32Array(places.map(at => dense[at])),
  };
}

/**
 * Takes a mesh's morph targets away from the GPU. A shape moves about a tenth of the vertices, so
 * adding only those here is far less work than reading all 52 for every vertex in a shader.
 */
export function takeMorphs({ geometry, morphTargetDictionary = {} }: Mesh): Morph[] {
  const morphs = Object.entries(geometry.morphAttributes).map(([name, shapes]) => {
    const rest = floatsOf(geometry.getAttribute(name));
    const attribute = new BufferAttribute(rest.slice(), shapes[0].itemSize);
    geometry.setAttribute(name, attribute.setUsage(DynamicDrawUsage));
    const targets = Object.entries(morphTargetDictionary).map(([key, index]) =>
      targetOf(CHANNEL[key as ChannelKey], floatsOf(shapes[index])),
    );
    return { attribute, rest, targets };
  });
  geometry.morphAttributes = {};
  return morphs;
}

function addTargets(sum: Float32Array, targets: Target[], weights: number[]): void {
  for (const { channel, places, deltas } of targets) {
    const weight = weights[channel];
    for (let at = weight === 0 ? 0 : places.length; at-- > 0;) {
      sum[places[at]] += weight * deltas[at];
    }
  }
}

export function applyMorph({ attribute, rest, targets }: Morph, weights: number[]): void {
  attribute.set(rest).needsUpdate = true;
  addTargets(attribute.array as Float32Array, targets, weights);
}

/** An attribute of how many metres some weights move each vertex, and the way to fill it. */
export function travelOf({ rest, targets }: Morph): [BufferAttribute, (weights: number[]) => void] {
  const moved = new Float32Array(rest.length);
  const metres = new Float32Array(rest.length / 3);
  const attribute = new BufferAttribute(metres, 1).setUsage(DynamicDrawUsage);
  const measure = (weights: number[]): void => {
    addTargets(moved.fill(0), targets, weights);
    for (let vertex = 0, at = 0; vertex < metres.length; vertex++, at += 3) {
      metres[vertex] = Math.sqrt(moved[at] ** 2 + moved[at + 1] ** 2 + moved[at + 2] ** 2);
    }
    attribute.needsUpdate = true;
  };
  return [attribute, measure];
}
