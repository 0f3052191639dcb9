const { withEntitlementsPlist } = require('expo/config-plugins');

/** Reminders are local, so the push entitlement that expo-notifications adds is dropped. List this plugin first: it then runs last. */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
