import path from 'node:path';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  XML,
} from 'expo/config-plugins';

const RESOURCE_NAME = 'data_extraction_rules';

/** expo-sqlite keeps its databases in the `file` domain. */
const EXCLUSIONS = {
  exclude: ['root', 'file', 'database', 'sharedpref'].map((domain) => ({
    $: { domain, path: '.' },
  })),
};

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      await XML.writeXMLAsync({
        path: path.join(platformProjectRoot, `app/src/main/res/xml/${RESOURCE_NAME}.xml`),
        xml: {
          'data-extraction-rules': { 'cloud-backup': EXCLUSIONS, 'device-transfer': EXCLUSIONS },
        },
      });
      return modConfig;
    },
  ]);

const withRulesReference: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });

/** From Android 12, `allowBackup: false` does not stop device-to-device transfer. These rules do. */
const withAndroidTransferExclusion: ConfigPlugin = (config) =>
  withPlugins(config, [withRulesFile, withRulesReference]);

export default withAndroidTransferExclusion;
