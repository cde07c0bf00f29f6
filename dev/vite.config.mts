import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';
import { rnw } from 'vite-plugin-rnw';

/**
 * Compiles Reanimated worklets, as Metro does on the phone. The bottom sheet
 * needs it too: without it, its backdrop ignores clicks.
 */
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: /\.[jt]sx?$/,
      code: /from ['"]react-native-(reanimated|gesture-handler|worklets)['"]/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: [
          [
            'react-native-worklets/plugin',
            { omitNativeOnlyData: true, disableSourceMaps: true },
          ],
        ],
      });
      return { code: result?.code ?? code, map: null };
    },
  },
};

/** `rnw` defines `global` as `window`, which the map's web worker does not have. */
const workerGlobalPlugin: Plugin = {
  name: 'worker-global',
  config: () => ({ define: { global: 'globalThis' } }),
};

export default defineConfig({
  root: import.meta.dirname,
  plugins: [rnw(), workerGlobalPlugin, workletsPlugin],
  optimizeDeps: { rolldownOptions: { plugins: [workletsPlugin] } },
  clearScreen: false,
  server: { host: '127.0.0.1', strictPort: true },
});
