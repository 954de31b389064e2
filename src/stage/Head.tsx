import { useFrame } from '@react-three/fiber';
import { Fragment, useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { ShaderMaterial } from 'three';
import type { StageLook } from '../types/stage';
import { dress, isDrawn } from './materials';
import { pose } from './pose';
import type { Part, Rig } from './rig';

interface Props {
  rig: Rig;
  look: StageLook;
}

function Piece({
  rig,
  look,
  part,
  wire = false,
}: Props & { part: Part; wire?: boolean }): ReactNode {
  const [material] = useState(() => new ShaderMaterial());
  // One material is kept and changed, since freeing it would also free its compiled programs.
  useLayoutEffect(
    () => dress(material, part, look, rig.joints, wire),
    [material, part, look, rig, wire],
  );
  useEffect(() => () => material.dispose(), [material]);

  const shared = { material, renderOrder: rig.parts.indexOf(part), frustumCulled: false };
  return wire ? (
    <lineSegments {...shared} geometry={part.edges!} renderOrder={rig.parts.length} />
  ) : (
    <mesh {...shared} geometry={part.geometry} />
  );
}

export function Head({ rig, look }: Props): ReactNode {
  useFrame(() => rig.pose(pose.channels, look));
  const parts = rig.parts.filter(part => isDrawn(part, look));
  return (
    <group scale-x={look.facing === 'mirror' ? -1 : 1}>
      {parts.map(part => (
        <Fragment key={part.geometry.id}>
          <Piece rig={rig} look={look} part={part} />
          {look.style === 'wireframe' && part.edges && (
            <Piece rig={rig} look={look} part={part} wire />
          )}
        </Fragment>
      ))}
    </group>
  );
}
