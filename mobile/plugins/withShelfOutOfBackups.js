const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// The folder is the one that `src/device/bookFiles.ts` keeps books in.
const SWIFT = `    var shelf = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("shelf", isDirectory: true)
    try? FileManager.default.createDirectory(at: shelf, withIntermediateDirectories: true)
    var shelfValues = URLResourceValues()
    shelfValues.isExcludedFromBackup = true
    try? shelf.setResourceValues(shelfValues)`;

/** Keeps borrowed books out of iCloud and computer backups. expo-file-system has no way to say so. */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: SWIFT,
      tag: 'shelf-out-of-backups',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
