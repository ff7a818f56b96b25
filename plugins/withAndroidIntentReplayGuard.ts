import { CodeGenerator, type ConfigPlugin, withMainActivity } from 'expo/config-plugins';

const GUARD_SOURCE = `    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) intent.data = null`;

/**
 * Android delivers the launch intent again when it recreates the Activity, or restarts it from
 * Recents. The file that once launched the app would then be opened again, as an unasked-for copy.
 */
const withAndroidIntentReplayGuard: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    // Throws if the anchor is missing, so a changed template cannot drop the guard unnoticed.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'termwise-intent-replay-guard',
      src: modConfig.modResults.contents,
      newSrc: GUARD_SOURCE,
      anchor: /override fun onCreate\(savedInstanceState: Bundle\?\)/,
      offset: 1,
      comment: '//',
    }).contents;
    return modConfig;
  });

export default withAndroidIntentReplayGuard;
