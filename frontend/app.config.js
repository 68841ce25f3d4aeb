const RELEASE_PROFILES = ['preview', 'production'];

module.exports = ({ config }) => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (RELEASE_PROFILES.includes(process.env.EAS_BUILD_PROFILE) && !apiUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address, got "${apiUrl}"`);
  }
  return config;
};
