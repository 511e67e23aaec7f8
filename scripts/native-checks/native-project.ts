import { cpSync, existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from '../run-expo';

const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'modules', 'package.json', 'plugins'];

interface LinkedModule {
  packageName: string;
  /** Android only. */
  projects?: { sourceDir: string; modules: { classifier: string }[] }[];
}

/** Prebuilds a copy of the app in output/native, so that a developer's android/ and ios/ stay untouched. */
export function prebuildProject(platform: 'android' | 'ios', variant: 'phone' | 'watch') {
  const cwd = path.resolve('output/native', `${platform}-${variant}`);
  rmSync(cwd, { recursive: true, force: true });
  mkdirSync(cwd, { recursive: true });
  for (const input of PREBUILD_INPUTS) cpSync(input, path.join(cwd, input), { recursive: true });
  runExpo('cli', ['prebuild', '--no-install', '--platform', platform], { cwd, variant });

  const resolvePath = (relativePath: string) => path.join(cwd, platform, relativePath);
  return {
    resolvePath,
    readText: (relativePath: string) => readFileSync(resolvePath(relativePath), 'utf8'),
  };
}

export function getLinkedExpoModules(platform: 'android' | 'apple'): LinkedModule[] {
  return JSON.parse(runExpo('autolinking', ['resolve', '--platform', platform, '--json'])).modules;
}

/** The manifests that Gradle merges into the app's, except those of Maven dependencies. */
export function getLibraryManifestPaths(): string[] {
  const reactNativeLibraries: Record<string, { platforms: { android: { sourceDir: string } } }> = JSON.parse(
    runExpo('autolinking', ['react-native-config', '--platform', 'android', '--json']),
  ).dependencies;
  return [
    ...getLinkedExpoModules('android').flatMap(({ projects = [] }) => projects),
    ...Object.values(reactNativeLibraries).map(({ platforms }) => platforms.android),
  ]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
}
