import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { getLinkedExpoModules, prebuildProject } from './native-project';

describe('iOS project', () => {
  const project = prebuildProject('ios', 'phone');
  const infoPlist = project.readText('RepCounter/Info.plist');

  it('has no entitlement', () => {
    assert.doesNotMatch(project.readText('RepCounter/RepCounter.entitlements'), /<key>/);
  });

  it('asks for no protected resource', () => assert.doesNotMatch(infoPlist, /UsageDescription/));

  it('has no background mode', () => assert.doesNotMatch(infoPlist, /UIBackgroundModes/));

  it('opens watchworkout:// links', () => {
    assert.match(infoPlist, /CFBundleURLSchemes<\/key>\s*<array>\s*<string>watchworkout</);
  });

  it('uses the dark appearance', () =>
    assert.match(infoPlist, /UIUserInterfaceStyle<\/key>\s*<string>Dark</));

  for (const fileName of ['rest_alert.wav', 'silence.wav']) {
    it(`bundles the notification sound ${fileName}`, () => {
      assert(project.readText('RepCounter.xcodeproj/project.pbxproj').includes(`${fileName} in Resources`));
    });
  }
});

describe('iOS autolinking', () => {
  const linkedNames = getLinkedExpoModules('apple').map(({ packageName }) => packageName);

  for (const name of ['backup-exclusion', 'burnt', 'expo-audio', 'expo-notifications']) {
    it(`links ${name}`, () => assert(linkedNames.includes(name)));
  }
});
