const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-notifications asks for remote push, which this app never uses and a free Apple account
// cannot sign. Plugins act in reverse order, so this one is listed first in app.json.
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
