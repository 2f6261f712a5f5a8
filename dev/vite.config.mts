import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';
import { createPreviewPlugin } from './server/previewPlugin.mts';

// Libraries ship their web implementations as .web.* files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

// useAnimatedStyle throws unless the worklets Babel plugin has recorded its closure.
const workletsPlugin: Plugin = {
    name: 'worklets',
    transform: {
        filter: {
            id: { include: /\.tsx?$/, exclude: /node_modules/ },
            code: /react-native-(reanimated|gesture-handler|worklets)|['"]worklet['"]/,
        },
        async handler(code, filename) {
            const result = await transformAsync(code, {
                filename,
                configFile: false,
                babelrc: false,
                sourceMaps: true,
                plugins: ['react-native-worklets/plugin'],
            });
            return result?.code ? { code: result.code, map: result.map } : null;
        },
    },
};

export default defineConfig({
    root: import.meta.dirname,
    server: { host: '127.0.0.1', warmup: { clientFiles: ['./main.tsx'] } },
    plugins: [react(), workletsPlugin, createPreviewPlugin()],
    define: { __DEV__: 'true', global: 'globalThis' },
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
    optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes: { '.js': 'jsx' } } },
});
