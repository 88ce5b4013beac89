const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// expo-sqlite keeps its files in Documents/SQLite. The mark on a folder covers all that is in it.
const MARK_FOLDER = `    do {
      let files = FileManager.default
      var folder = try files
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("SQLite", isDirectory: true)
      try files.createDirectory(at: folder, withIntermediateDirectories: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try folder.setResourceValues(values)
    } catch {
      NSLog("The database folder was not excluded from backups: %@", error.localizedDescription)
    }`;

/**
 * Keeps the device's database out of iCloud and computer backups, from before it is first opened.
 * The cache folder is not backed up either, but iOS may empty it, and the outbox with it.
 */
module.exports = config =>
  withAppDelegate(config, mod => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: MARK_FOLDER,
      tag: 'without-database-backup',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
