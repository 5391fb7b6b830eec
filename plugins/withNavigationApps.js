const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

const navigationApps = require('../src/utils/navigationApps.json');

function listSchemes(platform) {
  return Object.values(navigationApps).flatMap((app) => app[platform]?.split(':')[0] ?? []);
}

function withIosSchemes(config) {
  return withInfoPlist(config, (mod) => {
    const declaredSchemes = mod.modResults.LSApplicationQueriesSchemes ?? [];
    mod.modResults.LSApplicationQueriesSchemes = [
      ...new Set([...declaredSchemes, ...listSchemes('ios')]),
    ];
    return mod;
  });
}

function withAndroidQueries(config) {
  return withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const [queries = {}, ...otherQueries] = manifest.queries ?? [];
    const declaredIntents = queries.intent ?? [];
    const declaredSchemes = declaredIntents.map(({ data }) => data?.[0].$['android:scheme']);
    const newIntents = listSchemes('android')
      .filter((scheme) => !declaredSchemes.includes(scheme))
      .map((scheme) => ({
        action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
        data: [{ $: { 'android:scheme': scheme } }],
      }));
    manifest.queries = [
      { ...queries, intent: [...declaredIntents, ...newIntents] },
      ...otherQueries,
    ];
    return mod;
  });
}

/** Declares the navigation apps' URL schemes; `canOpenURL` is false for an undeclared scheme. */
module.exports = function withNavigationApps(config) {
  return withAndroidQueries(withIosSchemes(config));
};
