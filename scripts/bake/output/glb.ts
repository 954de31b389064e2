import { Document, Logger, NodeIO, VertexLayout } from '@gltf-transform/core';
import { KHRMaterialsSpecular } from '@gltf-transform/extensions';
import { Matrix4 } from 'three';
import type { Face } from '../face/face';
import { vec } from '../maths';
import { withMirrorImage, type Part } from '../parts/part';
import type { Pose } from '../shapes/poses';
import { accessor, SparseQuantization } from './accessors';
import { inMetres, JOINTS, meshOf } from './mesh';

const HEAD_PIVOT = vec(0, -70, -88);

export function toGlb(face: Face, parts: Part[], poses: Pose[]): Promise<Uint8Array> {
  const document = new Document();
  document.createBuffer();
  document.createExtension(SparseQuantization).setRequired(true);
  document.getRoot().getAsset().copyright = 'Made from assets by the MakeHuman Team, CC0 1.0';

  const pivots = [vec(), HEAD_PIVOT, ...withMirrorImage([face.eye])];
  const joints = JOINTS.map(name => document.createNode(name));
  const [shoulders, head, ...eyes] = joints;
  shoulders.addChild(head.setTranslation(inMetres(HEAD_PIVOT)));
  eyes.forEach((eye, at) =>
    head.addChild(eye.setTranslation(inMetres(pivots[at + 2].clone().sub(HEAD_PIVOT)))),
  );

  const unbind = pivots.flatMap(pivot =>
    new Matrix4()
      .makeTranslation(...inMetres(pivot))
      .invert()
      .toArray(),
  );
  const skeleton = document
    .createSkin()
    .setInverseBindMatrices(accessor(document, 'MAT4', new Float32Array(unbind)));
  joints.forEach(joint => skeleton.addJoint(joint));

  const scene = document.createScene('avatar').addChild(shoulders);
  for (const part of parts) {
    scene.addChild(
      document
        .createNode(part.name)
        .setMesh(meshOf(document, face, part, poses))
        .setSkin(skeleton),
    );
  }
  document.getRoot().setDefaultScene(scene);
  return new NodeIO()
    .setLogger(new Logger(Logger.Verbosity.ERROR))
    .registerExtensions([SparseQuantization, KHRMaterialsSpecular])
    .setVertexLayout(VertexLayout.SEPARATE)
    .writeBinary(document);
}
