const { withEntitlementsPlist } = require("expo/config-plugins");

// expo-notifications claims remote push, which needs a paid Apple account. Ours are all local.
// Plugins change a file in reverse order, so this one is listed first.
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });
