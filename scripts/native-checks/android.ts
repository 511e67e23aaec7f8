import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, it } from 'node:test';

import { AndroidConfig } from 'expo/config-plugins';

import { getLibraryManifestPaths, getLinkedExpoModules, prebuildProject } from './native-project';

const { Manifest, Resources, Scheme, Styles } = AndroidConfig;
type Project = ReturnType<typeof prebuildProject>;

const EXPECTED_PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_HEALTH',
  'android.permission.HIGH_SAMPLING_RATE_SENSORS',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
];

const phone = prebuildProject('android', 'phone');
const watch = prebuildProject('android', 'watch');
const libraryManifestPaths = getLibraryManifestPaths();

function readManifest(project: Project, sourceSet = 'main') {
  return Manifest.readAndroidManifestAsync(project.resolvePath(`app/src/${sourceSet}/AndroidManifest.xml`));
}

async function readApplication(project: Project) {
  return Manifest.getMainApplicationOrThrow(await readManifest(project));
}

/** Applies the manifest merger's rule: every requested permission, minus those that the app removes. */
async function getReleasePermissions(project: Project): Promise<string[]> {
  const manifests = await Promise.all([
    readManifest(project),
    ...libraryManifestPaths.map((manifestPath) => Manifest.readAndroidManifestAsync(manifestPath)),
  ]);
  const requests = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(requests.map(({ $ }) => $['android:name']));
  for (const { $ } of requests) if ($['tools:node'] === 'remove') names.delete($['android:name']);
  return [...names].sort();
}

function assertKotlinClassExists(moduleName: string, qualifiedName: string): void {
  const segments = qualifiedName.split('.');
  const source = readFileSync(`modules/${moduleName}/android/src/main/java/${segments.join('/')}.kt`, 'utf8');
  assert(
    source.startsWith(`package ${segments.slice(0, -1).join('.')}\n`),
    `${qualifiedName}: wrong package.`,
  );
  assert(source.includes(`\nclass ${segments.at(-1)} `), `${qualifiedName}: no such public class.`);
}

for (const [variant, project] of Object.entries({ phone, watch })) {
  describe(`Android ${variant} project`, () => {
    it('requests only the permissions that the app uses in a release build', async () => {
      assert.deepEqual(await getReleasePermissions(project), EXPECTED_PERMISSIONS);
    });

    it('allows INTERNET in a debug build', () => {
      assert.match(project.readText('app/src/debug/AndroidManifest.xml'), /INTERNET" tools:node="replace"/);
    });

    it('disables backup', async () => {
      const { $ } = await readApplication(project);
      assert.equal($['android:allowBackup'], 'false');
      assert.equal($['android:dataExtractionRules'], '@xml/data_extraction_rules');
    });

    for (const section of ['cloud-backup', 'device-transfer']) {
      it(`excludes the databases' directory from ${section}`, () => {
        const exclusion = new RegExp(`<${section}>.*<exclude domain="file" path="\\."/>.*</${section}>`, 's');
        assert.match(project.readText('app/src/main/res/xml/data_extraction_rules.xml'), exclusion);
      });
    }

    it('opens watchworkout:// links in the running activity', async () => {
      const manifest = await readManifest(project);
      assert(Scheme.hasScheme('watchworkout', manifest));
      assert.equal(Manifest.getMainActivityOrThrow(manifest).$['android:launchMode'], 'singleTask');
    });

    it('keeps a link that arrives before JavaScript runs', () => {
      const packageName = /namespace '(.+)'/.exec(project.readText('app/build.gradle'))?.[1] ?? '';
      const activityPath = `app/src/main/java/${packageName.replaceAll('.', '/')}/MainActivity.kt`;
      assert.match(project.readText(activityPath), /onNewIntent\(intent: Intent\) \{\s+setIntent\(intent\)/);
    });

    it('is not mirrored under a right-to-left system language', async () => {
      const { $ } = await readApplication(project);
      assert.equal($['android:supportsRtl'], 'false');
    });
  });
}

describe('Android phone variant', () => {
  it('has no Wear OS entry in its manifest', () => {
    assert.doesNotMatch(phone.readText('app/src/main/AndroidManifest.xml'), /wear|type\.watch/);
  });

  it('is locked to portrait', async () => {
    const { $ } = Manifest.getMainActivityOrThrow(await readManifest(phone));
    assert.equal($['android:screenOrientation'], 'portrait');
  });

  it("meets the complication library's minimum API level", () => {
    assert.match(phone.readText('gradle.properties'), /^android\.minSdkVersion=26$/m);
  });
});

describe('Wear OS variant', () => {
  it('requires watch hardware', async () => {
    const { manifest } = await readManifest(watch);
    const features = manifest['uses-feature']?.map(({ $ }) => [$['android:name'], $['android:required']]);
    assert.deepEqual(features, [['android.hardware.type.watch', 'true']]);
  });

  it('is standalone', async () => {
    const name = 'com.google.android.wearable.standalone';
    assert.equal(Manifest.getMainApplicationMetaDataValue(await readManifest(watch), name), 'true');
  });

  it('declares the watch system libraries as optional', async () => {
    const application = await readApplication(watch);
    const libraries = application['uses-library']?.map(({ $ }) => [$['android:name'], $['android:required']]);
    assert.deepEqual(libraries, [
      ['com.google.android.wearable', 'false'],
      ['wear-sdk', 'false'],
    ]);
  });

  it('exports the complication service to the system only', async () => {
    const [service] = (await readApplication(watch)).service ?? [];
    assert(service, 'The manifest declares no service.');
    assertKotlinClassExists('complication', service.$['android:name']);
    assert.equal(service.$['android:exported'], 'true');
    assert.match(service.$['android:permission'] ?? '', /\.BIND_COMPLICATION_PROVIDER$/);
  });

  for (const name of ['AppTheme', 'Theme.App.SplashScreen']) {
    it(`disables the system swipe in ${name}`, async () => {
      const path = watch.resolvePath('app/src/main/res/values/styles.xml');
      const theme = Styles.getStylesGroupAsObject(await Resources.readResourcesXMLAsync({ path }), { name });
      assert.equal(theme?.['android:windowSwipeToDismiss'], 'false');
    });
  }

  it('shows a 48 dp icon as its splash screen', () => {
    assert.match(watch.readText('app/src/main/res/drawable/splashscreen_logo.xml'), /android:width="48dp"/);
  });

  it('builds for Wear OS 3 on 32-bit and 64-bit Arm', () => {
    const properties = watch.readText('gradle.properties');
    assert.match(properties, /^android\.minSdkVersion=30$/m);
    assert.match(properties, /^reactNativeArchitectures=armeabi-v7a,arm64-v8a/m);
  });

  it("has a version code that differs from the phone's", () => {
    const getVersionCode = (project: Project) =>
      /versionCode (\d+)/.exec(project.readText('app/build.gradle'))?.[1];
    assert.notEqual(getVersionCode(watch), getVersionCode(phone));
  });
});

describe('Android autolinking', () => {
  const linkedModules = getLinkedExpoModules('android');
  const findModule = (name: string) => linkedModules.find(({ packageName }) => packageName === name);

  for (const name of ['double-tap', 'launcher-shortcut', 'rest-timer', 'watch-hardware']) {
    it(`registers the module class of ${name}`, () => {
      const qualifiedName = findModule(name)?.projects?.[0]?.modules[0]?.classifier;
      assert(qualifiedName, `${name} is not linked.`);
      assertKotlinClassExists(name, qualifiedName);
    });
  }

  it('links the complication', () => assert(findModule('complication')));

  it('excludes expo-notifications, which depends on Firebase', () =>
    assert(!findModule('expo-notifications')));

  it('excludes expo-audio, which adds a permission', () => assert(!findModule('expo-audio')));

  it("excludes expo-application, which adds Google Play's install referrer and its permission", () =>
    assert(!findModule('expo-application')));
});
