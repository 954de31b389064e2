import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { RepeatWrapping, SRGBColorSpace, LinearFilter, TextureLoader, type Texture } from 'three';
import {
  GLTFLoader,
  type GLTF,
  type GLTFLoaderPlugin,
  type GLTFParser,
} from 'three/addons/loaders/GLTFLoader.js';
import { backgroundOf } from '../config/mask';

/** Runs the script that scripts/buildStage.ts made of a file, and takes the file from it. */
function readBase64(path: string): Promise<string> {
  const script = document.createElement('script');
  return new Promise<string>((resolve, reject) => {
    script.addEventListener('asset', event => resolve((event as CustomEvent<string>).detail));
    script.onload = script.onerror = () => reject(new Error(`Could not read ${path}`));
    script.src = `assets/${path}.js`;
    document.head.append(script);
  }).finally(() => script.remove());
}

/** The loader would fetch a GLB's images from blob: addresses, which the page may not do. */
function imagesAsData(parser: GLTFParser): GLTFLoaderPlugin {
  const images: { bufferView?: number; mimeType: string; uri?: string }[] = parser.json.images;
  const loader = new TextureLoader();
  return {
    name: 'imagesAsData',
    async beforeRoot() {
      for (const image of images) {
        const bytes = new Uint8Array(await parser.getDependency('bufferView', image.bufferView!));
        image.uri = `data:${image.mimeType};base64,${toBase64(bytes)}`;
        delete image.bufferView;
      }
    },
    loadTexture: index =>
      parser.loadTextureImage(index, parser.json.textures[index].source, loader),
  };
}

export async function readGlb(avatarId: string): Promise<GLTF> {
  const bytes = fromBase64(await readBase64(`avatars/${avatarId}.glb`));
  return new GLTFLoader().register(imagesAsData).parseAsync(bytes.buffer as ArrayBuffer, '');
}

export async function readPanorama(backgroundId: string): Promise<Texture | null> {
  if (!backgroundOf(backgroundId).hasImage) {
    return null;
  }
  const base64 = await readBase64(`backgrounds/${backgroundId}.jpg`);
  const texture = await new TextureLoader().loadAsync(`data:image/jpeg;base64,${base64}`);
  texture.colorSpace = SRGBColorSpace;
  texture.wrapS = RepeatWrapping;
  texture.minFilter = LinearFilter;
  texture.generateMipmaps = false;
  return texture;
}
