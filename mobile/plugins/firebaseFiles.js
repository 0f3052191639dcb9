const { existsSync } = require('node:fs');
const { join } = require('node:path');

const FIREBASE_FILES = { ios: './GoogleService-Info.plist', android: './google-services.json' };

const missing = Object.values(FIREBASE_FILES).filter((file) => !existsSync(join(__dirname, '..', file)));
if (missing.length === 1) throw new Error(`Crash reports need both of Firebase's files, and ${missing[0]} is missing.`);

/** Without its files Firebase stops a build, so its plugins, its native code and its import all depend on this. */
const hasFirebase = missing.length === 0;

module.exports = { FIREBASE_FILES, hasFirebase };
