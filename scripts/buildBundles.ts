/** Builds both release bundles as Hermes bytecode. Needs no platform SDK. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { DEMO_PASSWORD } from '../server/dev/seed/members';
import { runNodeScript } from './runNodeScript';

const DEVELOPMENT_SOURCE_PATTERN = /^(dev|__tests__|e2e|server)\//;
const MAX_BYTECODE_BYTES = 7_000_000;

function getHermesCompilerPath(): string {
  const directory = 'node_modules/hermes-compiler/hermesc';

  switch (process.platform) {
    case 'darwin':
      return `${directory}/osx-bin/hermesc`;
    case 'win32':
      return `${directory}/win64-bin/hermesc.exe`;
    default:
      return `${directory}/linux64-bin/hermesc`;
  }
}

function checkSourceMap(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  // Metro writes each source as `/<path from the project root>`.
  const sourcePaths = sources.map(source => source.slice(1));

  // Fails if that format changes, which would disable the check below.
  if (!sourcePaths.includes('index.js')) {
    throw new Error(`${sourceMapPath} does not list /index.js`);
  }

  const developmentPaths = sourcePaths.filter(sourcePath =>
    DEVELOPMENT_SOURCE_PATTERN.test(sourcePath),
  );
  if (developmentPaths.length > 0) {
    throw new Error(
      `${sourceMapPath} lists development code: ${developmentPaths.join(', ')}`,
    );
  }
}

function checkTestLogins(bundlePath: string): void {
  if (readFileSync(bundlePath, 'utf8').includes(DEMO_PASSWORD)) {
    throw new Error(`${bundlePath} contains the test logins' password`);
  }
}

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / 1_000_000).toFixed(2)} MB`;
}

function buildBundle(platform: 'android' | 'ios'): void {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.js');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');

  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  runNodeScript('node_modules/expo/bin/cli', [
    'export:embed',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  checkSourceMap(sourceMapPath);
  checkTestLogins(bundlePath);

  execFileSync(
    getHermesCompilerPath(),
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );

  console.log(
    `${platform}: ${formatFileSize(bundlePath)} of JavaScript, ${formatFileSize(bytecodePath)} of bytecode`,
  );

  if (statSync(bytecodePath).size > MAX_BYTECODE_BYTES) {
    throw new Error(`${bytecodePath} exceeds ${MAX_BYTECODE_BYTES} bytes`);
  }
}

buildBundle('android');
buildBundle('ios');
