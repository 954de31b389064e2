import { join } from 'node:path';
import react from '@vitejs/plugin-react';
import sirv from 'sirv';
import { defineConfig, type Plugin, type PreviewServer, type ViteDevServer } from 'vite';

const fromProject = (path: string): string => join(import.meta.dirname, '..', path);

/** Serves a folder as it is, for pages and scripts that Vite does not build. */
function folder(route: string, path: string): Plugin {
  const serve = (server: ViteDevServer | PreviewServer): void => {
    server.middlewares.use(route, sirv(fromProject(path), { dev: true, etag: true }));
  };
  return { name: route, configureServer: serve, configurePreviewServer: serve };
}

/** Libraries keep their browser builds in `.web` files, and some ship JSX in `.js` files. */
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: fromProject('node_modules/.vite'),
  plugins: [
    react(),
    folder('/stage', 'build/stage'),
    folder('/face_mesh', 'node_modules/@mediapipe/face_mesh'),
  ],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: {
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: { resolve: { extensions }, moduleTypes },
  },
  server: { host: '127.0.0.1' },
  worker: { format: 'es' },
  build: {
    outDir: fromProject('build/web'),
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: { moduleTypes, checks: { bundlerTimings: false } },
  },
}));
