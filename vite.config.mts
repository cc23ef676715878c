import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

/** The `.web` extensions select the browser builds of libraries; the project has no such file. */
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const WORKLET_MODULE_PATTERN =
  /node_modules\/(@gorhom\/bottom-sheet|react-native-(reanimated|worklets|gesture-handler))\/.*\.js$/;

/** Compiles the worklets of the animation libraries. Without it, sheet backdrops ignore taps. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    async transform(code, id) {
      const filename = id.replace(/\?.*/, '').replaceAll('\\', '/');
      if (
        !WORKLET_MODULE_PATTERN.test(filename) ||
        !/worklet|react-native-reanimated|react-native-gesture-handler/.test(code)
      ) {
        return null;
      }
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return result?.code ? { code: result.code, map: result.map } : null;
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: 'dev',
  plugins: [createWorkletsPlugin(), react()],
  define: { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, plugins: [createWorkletsPlugin()] } },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    minify: mode === 'production',
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { checks: { bundlerTimings: false } },
  },
}));
