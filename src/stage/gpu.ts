function probe(): boolean {
  const gl = document
    .createElement('canvas')
    .getContext('webgl2', { failIfMajorPerformanceCaveat: true });
  const names = gl?.getExtension('WEBGL_debug_renderer_info');
  const renderer: string = names ? gl?.getParameter(names.UNMASKED_RENDERER_WEBGL) : '';
  gl?.getExtension('WEBGL_lose_context')?.loseContext();
  return gl !== null && !/SwiftShader|llvmpipe/.test(renderer);
}

/** Without one the processor draws every pixel, so the page gives up its costliest finish. */
export const HAS_GPU = probe();
