import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const HOST = '127.0.0.1';
const { API_PORT = '8000', PREVIEW_PORT = '5173' } = process.env;

/** Libraries use their own web builds. No module of the app has a web twin. */
const extensions = [
  '.web.mjs',
  '.web.js',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];

/** React Native libraries publish JSX in .js files. */
const moduleTypes = { '.js': 'jsx' } as const;

const address = { host: HOST, port: Number(PREVIEW_PORT), strictPort: true };

/** Reanimated finds an animation's dependencies through this Babel plugin. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: {
        include: /\.(js|tsx?)$/,
        exclude: /\/(\.vite|react-native-(reanimated|skia))\//,
      },
      code: /\b(useAnimated(Props|Reaction|Style)|useDerivedValue)[(<]/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
        sourceMaps: true,
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
};

export default defineConfig(({ mode }) => ({
  root: 'dev/preview',
  plugins: [react(), workletsPlugin],
  define: {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode === 'development'),
    'import.meta.env.API_URL': JSON.stringify(`http://${HOST}:${API_PORT}`),
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: {
      moduleTypes,
      plugins: [workletsPlugin],
      resolve: { extensions },
    },
  },
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
    rolldownOptions: { moduleTypes },
  },
  server: address,
  preview: address,
}));
