import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './run-expo';

export const ANDROID_BYTECODE_TARGET_BYTES = 6_000_000;

export interface ExportedBundle {
  /** Without debug information, which goes into the source map as it does in a release build. */
  bytecodeSizeBytes: number;
  /** Every bundled module's path, relative to the project root. */
  sourcePaths: string[];
}

/** Exports the production entry as Hermes bytecode to output/bundles/<platform>. */
export function exportBundle(platform: 'android' | 'ios'): ExportedBundle {
  const outputDirectory = path.join('output/bundles', platform);
  runExpo('cli', ['export', '--platform', platform, '--output-dir', outputDirectory, '--source-maps']);

  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  const bytecodePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(`${bytecodePath}.map`, 'utf8'));
  return {
    bytecodeSizeBytes: statSync(bytecodePath).size,
    sourcePaths: sourceMap.sources.map((source) => source.replace(/^\//, '')),
  };
}
