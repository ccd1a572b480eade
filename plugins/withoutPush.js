import configPlugins from 'expo/config-plugins.js';

/**
 * Takes away the push entitlement that expo-notifications adds: reminders are local, and a free
 * Apple account cannot sign it. List this before that plugin, since the first listed runs last.
 */
export function withoutPush(config) {
  return configPlugins.withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
}
