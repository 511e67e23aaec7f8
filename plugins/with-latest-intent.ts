import { AndroidConfig, CodeGenerator, type ConfigPlugin, withMainActivity } from 'expo/config-plugins';

const ON_NEW_INTENT = `  override fun onNewIntent(intent: Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`;

/**
 * After process death, Android recreates the activity with its original intent and passes the new link to
 * `onNewIntent` before JavaScript runs. Storing that intent makes the link the router's initial URL.
 */
const withLatestIntent: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    const { modResults } = modConfig;
    modResults.contents = CodeGenerator.mergeContents({
      src: AndroidConfig.CodeMod.addImports(modResults.contents, ['android.content.Intent'], false),
      newSrc: ON_NEW_INTENT,
      tag: 'latest-intent',
      anchor: /^class MainActivity\b/,
      offset: 1,
      comment: '  //',
    }).contents;
    return modConfig;
  });

export default withLatestIntent;
