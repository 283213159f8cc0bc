import { existsSync, readFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const IMAGE_REQUIRE_PATTERN = /require\(['"](\.[^'"]+\.png)['"]\)/g;

/** Does what Metro's Babel preset does for our worklets and for Expo's TypeScript sources. */
export function transformWithBabel(): Plugin {
  return {
    name: 'rehang:babel',
    enforce: 'pre',
    transform: {
      filter: { id: [/\.tsx?$/, /@gorhom\/bottom-sheet\/.*\.js$/] },
      async handler(code, filename) {
        const isExpoSource = filename.includes('/node_modules/expo');
        const hasWorklets =
          (!filename.includes('/node_modules/') ||
            filename.includes('/@gorhom/bottom-sheet/')) &&
          /react-native-(reanimated|gesture-handler)/.test(code);

        if (!isExpoSource && !hasWorklets) {
          return null;
        }

        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          presets: ['@babel/preset-typescript'],
          plugins: hasWorklets ? ['react-native-worklets/plugin'] : [],
          parserOpts: { plugins: filename.endsWith('x') ? ['jsx'] : [] },
          retainLines: true,
        });

        return { code: result?.code ?? code, map: null };
      },
    },
  };
}

/** Libraries load their icons with `require('./icon.png')`, which only Metro understands. */
export function inlineImageRequires(): Plugin {
  return {
    name: 'rehang:inline-image-requires',
    enforce: 'pre',
    transform: {
      filter: { id: /node_modules/, code: /\.png['"]\)/ },
      handler: (code, filename) => ({
        map: null,
        code: code.replace(IMAGE_REQUIRE_PATTERN, (_, relativePath: string) => {
          const path = resolve(dirname(filename), relativePath);
          const content = existsSync(path) ? readFileSync(path, 'base64') : '';
          return `"data:image/png;base64,${content}"`;
        }),
      }),
    },
  };
}
