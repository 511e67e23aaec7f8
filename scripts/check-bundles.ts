import assert from 'node:assert/strict';

import { ANDROID_BYTECODE_TARGET_BYTES, exportBundle } from './export-bundle';

function formatMegabytes(sizeBytes: number): string {
  return `${(sizeBytes / 1_000_000).toFixed(2)} MB`;
}

function assertAbsent(sourcePaths: string[], pattern: RegExp): void {
  const matchingPaths = sourcePaths.filter((sourcePath) => pattern.test(sourcePath));
  assert(matchingPaths.length === 0, `The production bundle must not contain ${matchingPaths.join(', ')}.`);
}

for (const platform of ['android', 'ios'] as const) {
  const { bytecodeSizeBytes, sourcePaths } = exportBundle(platform);

  // These also prove that the paths have the form that the patterns below expect.
  for (const expectedPath of ['index.tsx', 'src/app/index.tsx', `src/platform/alert-driver.${platform}.ts`]) {
    assert(sourcePaths.includes(expectedPath), `The ${platform} bundle does not contain ${expectedPath}.`);
  }
  assertAbsent(sourcePaths, /^(dev|test|bench)\//);
  // These are not linked on Android, so importing either would crash the app at launch.
  if (platform === 'android') assertAbsent(sourcePaths, /node_modules\/expo-(audio|notifications)\//);

  const target = platform === 'android' ? ` (target: ${formatMegabytes(ANDROID_BYTECODE_TARGET_BYTES)})` : '';
  console.log(`${platform}: ${sourcePaths.length} modules, none from dev/, test/ or bench/`);
  console.log(`${platform}: ${formatMegabytes(bytecodeSizeBytes)} of Hermes bytecode${target}`);
}
