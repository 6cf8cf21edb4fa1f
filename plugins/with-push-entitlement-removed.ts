import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Local notifications do not use the push entitlement that expo-notifications adds.
 * Mods run in reverse order, so app.json must list this plugin before `expo-notifications`.
 */
const withPushEntitlementRemoved: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

export default withPushEntitlementRemoved;
