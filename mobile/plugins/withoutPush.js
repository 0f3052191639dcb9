const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const withoutEntitlement = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** In a build with Firebase's files, Cloud Messaging would otherwise register the phone with Google at launch. */
const withoutRegistration = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = getMainApplicationOrThrow(mod.modResults);
    addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
    return mod;
  });

/** Reminders are local, so the push that expo-notifications brings is turned off. List this plugin first: it then runs last. */
module.exports = (config) => withoutRegistration(withoutEntitlement(config));
