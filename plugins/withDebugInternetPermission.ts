import path from 'node:path';
import { AndroidConfig, type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

const DEBUG_SOURCE_SETS = ['debug', 'debugOptimized'];

/**
 * `android.blockedPermissions` removes INTERNET from every build, but a debug build needs it to
 * reach Metro. A debug manifest takes priority over the main one, and no release build reads it.
 */
const withDebugInternetPermission: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src');
      for (const sourceSet of DEBUG_SOURCE_SETS) {
        const manifestFile = path.join(sourceDirectory, sourceSet, 'AndroidManifest.xml');
        const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestFile);
        AndroidConfig.Permissions.ensurePermission(manifest, 'android.permission.INTERNET');
        await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestFile, manifest);
      }
      return modConfig;
    },
  ]);

export default withDebugInternetPermission;
