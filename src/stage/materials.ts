import { Color, MathUtils, Vector3, type Matrix4, type ShaderMaterial } from 'three';
import { avatarOf, backgroundOf, maskColours } from '../config/mask';
import { REGIONS } from '../domain/locations';
import type { StageLook } from '../types/stage';
import { HAS_GPU } from './gpu';
import type { Part } from './rig';
import { fragmentShader, vertexShader } from './shaders';

/** Skin that has moved this far from rest takes the heat map's last colour. */
const HOTTEST_METRES = 0.011;
const SKIN_SCATTER = new Vector3(0.4, 0.18, 0.12);
/** The rest, such as hair and lashes, belong to the realistic style. */
const IN_EVERY_STYLE = ['skin', 'top', 'eyes', 'irises', 'teeth', 'tongue'];
/** How much of its own colour a part keeps under the wireframe. */
const WIREFRAME_SHARES: Record<string, number> = {
  skin: 0.025,
  top: 0.03,
  eyes: 0.01,
  irises: 0.7,
};

export function isDrawn({ name }: Part, { style, hiddenSide }: StageLook): boolean {
  return name === 'cap' ? hiddenSide !== null : style === 'avatar' || IN_EVERY_STYLE.includes(name);
}

/** Darker skin gets more of the key light, as a photographer would give it. */
function exposureFor(skinTint: string): number {
  return MathUtils.clamp((0.25 / new Color(skinTint).g) ** 0.3, 1, 1.6);
}

function colourOf({ name, material }: Part, look: StageLook): Color {
  const chosen = { skin: look.skinTint, irises: look.eyeColour ?? maskColours.wire }[name];
  const colour = new Color(chosen ?? material.color);
  if (look.style === 'wireframe') {
    return new Color(maskColours.wireFill).lerp(colour, WIREFRAME_SHARES[name] ?? 0.2);
  }
  if (look.style === 'avatar' && name === 'skin') {
    // The texture already has the avatar's own colour.
    const { r, g, b } = new Color(avatarOf(look.avatarId).skinColour);
    return new Color(colour.r / r, colour.g / g, colour.b / b);
  }
  return colour;
}

/** Sets a shader up to draw a part's surface, or with `wire` its edges, as a look has them. */
export function dress(
  shader: ShaderMaterial,
  part: Part,
  look: StageLook,
  joints: Matrix4[],
  wire: boolean,
): void {
  const { name, material } = part;
  const isSkin = name === 'skin';
  const textured = look.style === 'avatar' || name === 'irises';
  const { light } = backgroundOf(look.backgroundId);
  // The Blinn-Phong highlight that is nearest to the file's roughness.
  const shininess = Math.min(2 / material.roughness ** 4, 900);
  const exposure = isSkin ? exposureFor(look.skinTint) : 1;
  const values = {
    joints,
    colour: wire ? new Color(maskColours.wire) : colourOf(part, look),
    // Edges and the cap come towards the camera, to win over the surfaces that they touch.
    liftMetres: wire || name === 'cap' ? 0.001 : 0,
    colourMap: material.map,
    reliefMap: material.normalMap,
    reliefScale: material.normalScale,
    keyLight: new Color(light.key).multiplyScalar(exposure),
    skyLight: new Color(light.sky),
    groundLight: new Color(light.ground),
    scatter: isSkin ? SKIN_SCATTER : new Vector3(),
    shininess,
    gloss: 0.0032 * shininess * (material.specularIntensity ?? 1),
    hiddenSign: look.hiddenSide === 'left' ? 1 : -1,
    highlighted: REGIONS.map(region => Number(look.highlightedRegions.includes(region))),
    highlightColour: new Color(maskColours.highlight),
    heatColours: maskColours.heat.map(colour => new Color(colour)),
    heatPerMetre: look.heatFrom ? 1 / HOTTEST_METRES : 0,
  };

  for (const [key, value] of Object.entries(values)) {
    shader.uniforms[key] = { value };
  }
  shader.needsUpdate = true;
  shader.setValues({
    vertexShader,
    fragmentShader,
    defines: {
      JOINT_COUNT: joints.length,
      LIT: !wire,
      TEXTURED: textured && material.map !== null,
      RELIEF: HAS_GPU && textured && material.normalMap !== null,
      MARKED: isSkin,
      HALVED: look.hiddenSide !== null && name !== 'cap',
      ALPHA_CUTOFF: material.alphaTest > 0 && material.alphaTest.toFixed(3),
    },
    vertexColors: material.vertexColors && !wire,
    transparent: material.transparent || name === 'top',
    depthWrite: material.depthWrite,
    side: material.side,
  });
}
