import path from 'node:path';
import react from '@vitejs/plugin-react';
import type { InlineConfig } from 'vite';
import { controlRoutes, type PreviewBackend } from './controlRoutes';

/** Libraries keep their browser builds in `.web` files. The app has none. */
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Some React Native libraries publish JSX in `.js` files. */
const moduleTypes = { '.js': 'jsx' } as const;

export function viteConfig(backend?: PreviewBackend): InlineConfig {
  return {
    configFile: false,
    root: __dirname,
    logLevel: 'error',
    plugins: backend ? [react(), controlRoutes(backend)] : [react()],
    define: { __DEV__: backend !== undefined, global: 'globalThis' },
    resolve: { extensions, tsconfigPaths: true, alias: { 'react-native': 'react-native-web' } },
    optimizeDeps: {
      // Vite does not scan a worker's imports, and would reload the page on meeting them.
      include: ['idb-keyval', 'sql.js'],
      rolldownOptions: { moduleTypes, resolve: { extensions } },
    },
    build: {
      outDir: '../dist',
      emptyOutDir: true,
      rolldownOptions: { moduleTypes, input: path.join(__dirname, 'phone.html') },
    },
    server: {
      strictPort: true,
      proxy: backend
        ? {
            '/api': { target: backend.url, rewrite: (url) => url.replace(/^\/api\/\w+/, '') },
          }
        : undefined,
    },
    preview: { host: '127.0.0.1', port: 0 },
  };
}
