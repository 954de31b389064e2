import {
  ImageUtils,
  TextureInfo,
  type Document,
  type Material,
  type Texture,
} from '@gltf-transform/core';
import { KHRMaterialsSpecular } from '@gltf-transform/extensions';
import { Color } from 'three';
import type { Part } from '../parts/part';

export function materialOf(document: Document, { name, surface }: Part): Material {
  const textureOf = (file: Buffer): Texture =>
    document.createTexture().setImage(file).setMimeType(ImageUtils.getMimeType(file)!);
  const { r, g, b } = new Color(surface.colour ?? '#ffffff');
  const material = document
    .createMaterial(name)
    .setBaseColorFactor([r, g, b, 1])
    .setMetallicFactor(0)
    .setRoughnessFactor(surface.roughness)
    .setAlphaMode(surface.isBlended ? 'BLEND' : 'OPAQUE')
    .setDoubleSided(surface.isTwoSided ?? false);
  if (surface.texture) {
    const { CLAMP_TO_EDGE } = TextureInfo.WrapMode;
    material.setBaseColorTexture(textureOf(surface.texture));
    material.getBaseColorTextureInfo()!.setWrapS(CLAMP_TO_EDGE).setWrapT(CLAMP_TO_EDGE);
  }
  if (surface.normalTexture) {
    material.setNormalTexture(textureOf(surface.normalTexture));
  }
  if (surface.specular !== undefined) {
    const specular = document.createExtension(KHRMaterialsSpecular).createSpecular();
    material.setExtension(specular.extensionName, specular.setSpecularFactor(surface.specular));
  }
  return material;
}
