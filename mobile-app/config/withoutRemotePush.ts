import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

/**
 * expo-notifications always adds Apple's push entitlement, which local alerts do not need. Mods run
 * in the reverse of the order they were added in, so add this one before that plugin.
 */
export const withoutRemotePush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
