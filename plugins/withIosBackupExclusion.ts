import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

/** expo-sqlite keeps its databases in Documents/SQLite. The flag covers a directory's contents. */
const EXCLUSION_SOURCE = `    do {
      var databaseDirectory = URL.documentsDirectory.appending(path: "SQLite", directoryHint: .isDirectory)
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Could not exclude the SQLite directory from backups: %@", error.localizedDescription)
    }`;

/** Keeps the database out of iCloud and computer backups, for which Expo has no setting. */
const withIosBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    // Throws if the anchor is missing, so a changed template cannot drop the exclusion unnoticed.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'termwise-backup-exclusion',
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });

export default withIosBackupExclusion;
