import { defineConfig } from 'vite';
import { inlineImageRequires, transformWithBabel } from './vitePlugins.mts';

/** Libraries ship their browser code in `.web.*` files. */
const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx']
  .flatMap(extension => `.web${extension}`)
  .concat('.tsx', '.ts', '.mjs', '.js', '.jsx', '.json');

const listenOptions = {
  host: process.env.HOST ?? '127.0.0.1',
  port: Number(process.env.PREVIEW_PORT ?? 5173),
  strictPort: true,
};

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
    'process.env.EXPO_OS': '"web"',
  };
  const moduleTypes = { '.js': 'jsx' } as const;

  return {
    root: import.meta.dirname,
    cacheDir: '../node_modules/.vite',
    envPrefix: 'EXPO_PUBLIC_',
    define,
    plugins: [transformWithBabel(), inlineImageRequires()],
    resolve: {
      alias: { 'react-native': 'react-native-web' },
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        resolve: { extensions: EXTENSIONS },
        transform: { define },
        plugins: [transformWithBabel(), inlineImageRequires()],
      },
    },
    build: {
      outDir: '../build/preview',
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      // The warnings concern libraries' server directives and Metro-only code.
      rolldownOptions: { moduleTypes, logLevel: 'silent' as const },
    },
    server: listenOptions,
    preview: listenOptions,
  };
});
