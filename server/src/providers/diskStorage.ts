import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { MediaStorage } from './MediaStorage.ts';

export function createDiskStorage(rootDirectory: string): MediaStorage {
  return {
    async writeFile(key, content) {
      const path = join(rootDirectory, key);
      await mkdir(dirname(path), { recursive: true });
      await writeFile(path, content);
    },

    readFile: key =>
      readFile(join(rootDirectory, key)).catch(
        (error: NodeJS.ErrnoException) => {
          if (error.code !== 'ENOENT') {
            throw error;
          }

          return undefined;
        },
      ),

    deleteDirectory: prefix =>
      rm(join(rootDirectory, prefix), { recursive: true, force: true }),
  };
}
