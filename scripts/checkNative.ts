/** Checks autolinking and codegen for both platforms. Needs no platform SDK. */
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runNodeScript } from './runNodeScript';

type Platform = 'android' | 'ios';

const AUTOLINKING_CLI = 'node_modules/expo/bin/autolinking';
const CODEGEN_CLI =
  'node_modules/react-native/scripts/generate-codegen-artifacts.js';

function getNativeDependencies(platform: Platform): string[] {
  const manifest: { dependencies: Record<string, string> } = JSON.parse(
    readFileSync('package.json', 'utf8'),
  );

  return Object.keys(manifest.dependencies).filter(name =>
    existsSync(path.join('node_modules', name, platform)),
  );
}

function getLinkedPackages(platform: Platform): Set<string> {
  const options = ['--json', '--platform', platform];
  const reactNativeConfig: { dependencies: Record<string, unknown> } =
    JSON.parse(
      runNodeScript(AUTOLINKING_CLI, ['react-native-config', ...options]),
    );
  const expoConfig: { modules: { packageName: string }[] } = JSON.parse(
    runNodeScript(AUTOLINKING_CLI, [
      'resolve',
      '--json',
      '--platform',
      platform === 'ios' ? 'apple' : platform,
    ]),
  );

  return new Set([
    ...Object.keys(reactNativeConfig.dependencies),
    ...expoConfig.modules.map(({ packageName }) => packageName),
  ]);
}

function checkDuplicates(): void {
  const { duplicates }: { duplicates: { name: string }[] } = JSON.parse(
    runNodeScript(AUTOLINKING_CLI, ['verify', '--json']),
  );

  if (duplicates.length > 0) {
    const names = duplicates.map(({ name }) => name).join(', ');
    throw new Error(`native packages installed more than once: ${names}`);
  }
}

function checkAutolinking(platform: Platform): void {
  const linkedPackages = getLinkedPackages(platform);
  const unlinkedPackages = getNativeDependencies(platform).filter(
    name => !linkedPackages.has(name),
  );

  if (unlinkedPackages.length > 0) {
    throw new Error(
      `${platform}: not autolinked: ${unlinkedPackages.join(', ')}`,
    );
  }

  console.log(`${platform}: ${linkedPackages.size} packages autolinked`);
}

function checkCodegen(platform: Platform): void {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'rehang-codegen-'));

  try {
    runNodeScript(CODEGEN_CLI, [
      `--path=${process.cwd()}`,
      `--targetPlatform=${platform}`,
      `--outputPath=${outputDirectory}`,
    ]);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }

  console.log(`${platform}: codegen succeeded`);
}

checkDuplicates();

for (const platform of ['android', 'ios'] as const) {
  checkAutolinking(platform);
  checkCodegen(platform);
}
