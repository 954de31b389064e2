import { createRoot, extend, invalidate, type Size } from '@react-three/fiber';
import { Group, LineSegments, Mesh, setConsoleFunction } from 'three';
import { HAS_GPU } from './gpu';
import { listenToHost, reportFailure, tellHost } from './host';
import { receivePose } from './pose';
import { Stage } from './Stage';

const windowSize = (): Size => ({
  width: Math.max(1, window.innerWidth),
  height: Math.max(1, window.innerHeight),
  top: 0,
  left: 0,
});

async function start(canvas: HTMLCanvasElement): Promise<void> {
  extend({ Group, LineSegments, Mesh });
  const root = await createRoot(canvas).configure({
    frameloop: 'demand',
    // Tone mapping turns dark skin orange.
    flat: true,
    dpr: HAS_GPU ? [1, 2] : 1,
    size: windowSize(),
    camera: { manual: true, near: 0.2, far: 2 },
    gl: { alpha: false, antialias: HAS_GPU, powerPreference: 'default' },
  });
  const { gl, setSize } = root.render(null).getState();

  gl.debug.onShaderError = (context, program) => reportFailure(context.getProgramInfoLog(program));
  canvas.addEventListener('webglcontextlost', () => tellHost({ type: 'lost' }));
  window.addEventListener('resize', () => {
    // A hidden page has no size. It keeps its picture for when it is shown again.
    if (window.innerWidth > 0 && window.innerHeight > 0) {
      setSize(window.innerWidth, window.innerHeight);
    }
  });
  listenToHost(message => {
    if (message.type === 'look') {
      root.render(<Stage look={message.look} />);
    } else {
      receivePose(message);
      invalidate();
    }
  });
  tellHost({ type: 'ready' });
}

// Fiber makes a three Clock of its own, whose deprecation we can do nothing about.
setConsoleFunction((level, message, ...details) => {
  if (!message.startsWith('THREE.Clock')) {
    console[level](message, ...details);
  }
});
window.addEventListener('error', () => tellHost({ type: 'failed' }));
start(document.querySelector('canvas')!).catch(reportFailure);
