/**
 * One small shader draws every part in every style. Its lights are fixed to the camera and alike
 * on both sides, so that light never makes a face look less even than it is.
 */

export const vertexShader = /* glsl */ `
uniform mat4 joints[JOINT_COUNT];
uniform vec3 colour;
uniform float liftMetres;
attribute vec4 skinIndex;
attribute vec4 skinWeight;
attribute float restX;
varying vec4 vColour;
varying vec3 vNormal;
varying vec3 vPosition;
varying vec2 vUv;
varying float vRestX;
varying float vOpenness;

#ifdef MARKED
  uniform vec3 highlighted[2];
  uniform vec3 highlightColour;
  uniform vec3 heatColours[3];
  uniform float heatPerMetre;
  attribute vec3 _regions_a;
  attribute vec3 _regions_b;
  attribute float travel;
  varying vec4 vMark;

  // The heat map over the highlights, premultiplied.
  vec4 mark() {
    float inRegion = dot(_regions_a, highlighted[0]) + dot(_regions_b, highlighted[1]);
    vec4 highlight = vec4(highlightColour, 1.0) * 0.62 * min(inRegion, 1.0);
    float heat = min(travel * heatPerMetre, 1.0);
    vec3 warm = mix(heatColours[0], heatColours[1], smoothstep(0.15, 0.55, heat));
    vec3 hot = mix(warm, heatColours[2], smoothstep(0.55, 1.0, heat));
    return mix(highlight, vec4(hot, 1.0), 0.85 * smoothstep(0.04, 0.3, heat));
  }
#endif

void main() {
  mat4 toView = modelViewMatrix * (
    skinWeight.x * joints[int(skinIndex.x)] + skinWeight.y * joints[int(skinIndex.y)] +
    skinWeight.z * joints[int(skinIndex.z)] + skinWeight.w * joints[int(skinIndex.w)]);
  vPosition = (toView * vec4(position, 1.0)).xyz;
  vNormal = mat3(toView) * normal;
  vUv = uv;
  vRestX = restX;
  // The shoulders fade out above the edge where the model ends.
  vColour = vec4(colour, smoothstep(-0.41, -0.31, position.y));
  vOpenness = 1.0;
  #ifdef USE_COLOR_ALPHA
    // Vertex colours are baked shade, which dims reflections too.
    vColour *= color;
    vOpenness = color.g;
  #endif
  #ifdef MARKED
    vMark = mark();
  #endif
  gl_Position = projectionMatrix * vec4(vPosition - liftMetres * normalize(vPosition), 1.0);
}`;

export const fragmentShader = /* glsl */ `
uniform sampler2D colourMap;
uniform sampler2D reliefMap;
uniform vec2 reliefScale;
uniform vec3 keyLight;
uniform vec3 skyLight;
uniform vec3 groundLight;
uniform vec3 scatter;
uniform float gloss;
uniform float shininess;
uniform float hiddenSign;
varying vec4 vColour;
varying vec3 vNormal;
varying vec3 vPosition;
varying vec2 vUv;
varying float vRestX;
varying float vOpenness;
#ifdef MARKED
  varying vec4 vMark;
#endif

const vec3 TO_KEY = normalize(vec3(0.0, 0.45, 1.0));
const vec3 HALFWAY = normalize(TO_KEY + vec3(0.0, 0.0, 1.0));

#ifdef RELIEF
  vec3 withRelief(vec3 normal) {
    vec3 across = cross(dFdy(vPosition), normal);
    vec3 up = cross(normal, dFdx(vPosition));
    vec3 u = across * dFdx(vUv.x) + up * dFdy(vUv.x);
    vec3 v = across * dFdx(vUv.y) + up * dFdy(vUv.y);
    vec3 relief = texture2D(reliefMap, vUv).xyz * 2.0 - 1.0;
    relief.xy *= reliefScale * inversesqrt(max(max(dot(u, u), dot(v, v)), 1e-30));
    return normalize(mat3(u, v, normal) * relief);
  }
#endif

vec3 lit(vec3 surface) {
  // The back of a strand of hair is lit like its front, or the two would show as patches.
  vec3 normal = normalize(vec3(vNormal.xy, abs(vNormal.z)));
  #ifdef RELIEF
    normal = withRelief(normal);
  #endif
  // Red light goes furthest through skin, which warms the edge of the shade.
  vec3 key = max((dot(normal, TO_KEY) + scatter) / (1.0 + scatter), 0.0);
  vec3 fill = mix(groundLight, skyLight, 0.5 + 0.5 * normal.y);
  // Reflections keep their own colour, and so give dark skin its form.
  float shine = gloss * pow(max(dot(normal, HALFWAY), 0.0), shininess);
  float edge = 1.0 - abs(normal.z);
  float rim = edge * edge * edge * (0.6 + 0.4 * normal.y);
  return surface * (0.68 * key * keyLight + 0.42 * fill + 0.55 * rim * skyLight) +
    vOpenness * (shine * keyLight + 0.06 * rim * skyLight);
}

void main() {
  vec4 surface = vColour;
  #ifdef TEXTURED
    vec4 texel = texture2D(colourMap, vUv);
    // A cubic that is close to the sRGB curve.
    surface *= vec4(texel.rgb * (texel.rgb * (texel.rgb * 0.3053 + 0.6822) + 0.0125), texel.a);
  #endif
  #ifdef MARKED
    surface.rgb = surface.rgb * (1.0 - vMark.a) + vMark.rgb * vOpenness;
  #endif
  #ifdef LIT
    surface.rgb = lit(surface.rgb);
  #endif
  #ifdef HALVED
    if (vRestX * hiddenSign > 0.0) discard;
  #endif
  #ifdef ALPHA_CUTOFF
    if (surface.a < ALPHA_CUTOFF) discard;
  #endif
  gl_FragColor = surface;
  #include <colorspace_fragment>
}`;
