import { withAndroidManifest, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

const SCHEME = 'whatsapp';

const withIosQuery: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    const schemes = mod.modResults.LSApplicationQueriesSchemes ?? [];
    mod.modResults.LSApplicationQueriesSchemes = [...new Set([...schemes, SCHEME])];
    return mod;
  });

const withAndroidQuery: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { queries } = mod.modResults.manifest;
    const isDeclared = queries
      .flatMap(({ intent = [] }) => intent)
      .some(({ data }) => data?.[0]?.$['android:scheme'] === SCHEME);
    const intent = {
      action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
      data: [{ $: { 'android:scheme': SCHEME, 'android:host': 'send' } }],
    };
    if (!isDeclared) queries.push({ intent: [intent] });
    return mod;
  });

/** Both systems hide WhatsApp from an app that has not declared that it will ask about it. */
export const withWhatsAppQuery: ConfigPlugin = (config) => withAndroidQuery(withIosQuery(config));
