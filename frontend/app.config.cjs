// The configuration is in app.json. This file only checks the settings that a release needs.

module.exports = ({ config }) => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) {
    console.warn('Warning: EXPO_PUBLIC_API_URL is unset, so this build cannot reach a server.');
  } else if (!apiUrl.startsWith('https://')) {
    console.warn(`Warning: EXPO_PUBLIC_API_URL is "${apiUrl}", but a release build needs https.`);
  }
  for (const name of ['EXPO_PUBLIC_TERMS_URL', 'EXPO_PUBLIC_PRIVACY_URL']) {
    if (!process.env[name]?.startsWith('https://'))
      console.warn(`Warning: ${name} is not an https address. The app stores require this link.`);
  }
  return config;
};
