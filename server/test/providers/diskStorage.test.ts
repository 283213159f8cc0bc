import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { createDiskStorage } from '../../src/providers/diskStorage.ts';
import { testMediaStorage } from './mediaStorageContract.ts';

const directory = await mkdtemp(join(tmpdir(), 'rehang-media-'));
afterAll(() => rm(directory, { recursive: true }));

testMediaStorage(() => createDiskStorage(directory));
