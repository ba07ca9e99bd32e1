import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const resolvePath = (path: string) => fileURLToPath(new URL(path, import.meta.url));
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig(({ mode }) => ({
  root: resolvePath('.'),
  envPrefix: 'PREVIEW_',
  plugins: [react()],
  define: { global: 'globalThis', __DEV__: JSON.stringify(mode === 'development') },
  resolve: {
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      { find: /^@\//, replacement: resolvePath('../../app/') },
    ],
    extensions,
    // Without `jsnext:main`, moment and its locale files share one instance.
    mainFields: ['browser', 'module', 'main'],
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: { outDir: resolvePath('../../build/preview'), emptyOutDir: true, chunkSizeWarningLimit: 3000 },
}));
