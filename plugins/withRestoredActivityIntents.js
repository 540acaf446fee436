const { AndroidConfig, withMainActivity } = require('expo/config-plugins');
const { replaceOrThrow } = require('./replaceOrThrow');

const IMPORTS = ['android.content.Intent', 'expo.modules.shareintent.ExpoShareIntentSingleton'];
const ON_CREATE_DECLARATION = '  override fun onCreate(savedInstanceState: Bundle?) {\n';

const RETAIN_NEW_INTENT = `  override fun onNewIntent(intent: Intent) {
    setIntent(intent)
    ExpoShareIntentSingleton.intent = intent
    super.onNewIntent(intent)
  }

`;

const DISCARD_REPLAYED_INTENT = `    if (savedInstanceState != null || (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) {
      setIntent(Intent(Intent.ACTION_MAIN))
    }
`;

/**
 * When Android restores MainActivity after ending the app's process, it replays the intent that first started the
 * activity, and delivers the new intent before JavaScript listens. An old shared file would open again, and a new
 * share or widget tap would be lost. This discards the replayed intent and retains the new one until it is requested.
 */
module.exports = function withRestoredActivityIntents(config) {
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = replaceOrThrow(
      AndroidConfig.CodeMod.addImports(modConfig.modResults.contents, IMPORTS, false),
      ON_CREATE_DECLARATION,
      RETAIN_NEW_INTENT + ON_CREATE_DECLARATION + DISCARD_REPLAYED_INTENT,
    );
    return modConfig;
  });
};
