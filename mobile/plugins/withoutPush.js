const { withEntitlementsPlist } = require('expo/config-plugins');

/** Reminders are local. A free Apple account cannot sign the push entitlement that expo-notifications adds. */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitled) => {
    delete entitled.modResults['aps-environment'];
    return entitled;
  });
