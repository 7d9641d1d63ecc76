import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// React Native libraries ship their browser code as `.web.js`, and some keep JSX in `.js` files.
const SOURCE_TYPES = ['.tsx', '.ts', '.mjs', '.js'];
const extensions = [...SOURCE_TYPES.map((type) => `.web${type}`), ...SOURCE_TYPES, '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: 'dev',
  plugins: [react()],
  define: { global: 'globalThis', __DEV__: String(mode === 'development') },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: {
    // The scanner does not follow workers. Found late, this would reload the first page opened.
    include: ['tinybase/store'],
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: { resolve: { extensions }, moduleTypes },
  },
  worker: { format: 'es' },
  build: {
    outDir: '../dist',
    emptyOutDir: true,
    // One bundle, as on a device: once the app has started it needs no network.
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
    rolldownOptions: { moduleTypes },
  },
}));
