const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const RELEASE_PROFILES = ['preview', 'production'];

/** Gradle and Xcode bundle the app with `expo export:embed`, in production mode for a release. */
const isReleaseBuild = () =>
  RELEASE_PROFILES.includes(process.env.EAS_BUILD_PROFILE) ||
  (process.argv.includes('export:embed') && process.env.NODE_ENV === 'production');

/** Android would mirror the French screens on a phone set to Arabic or Persian. */
const withLeftToRightLayout = config =>
  withAndroidManifest(config, manifestConfig => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return manifestConfig;
  });

module.exports = ({ config }) => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (isReleaseBuild() && !apiUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address, got "${apiUrl}"`);
  }
  return withLeftToRightLayout(config);
};
