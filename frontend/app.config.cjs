// The configuration is in app.json. This file only checks the setting that a release needs.

module.exports = ({ config }) => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) {
    console.warn('Warning: EXPO_PUBLIC_API_URL is unset, so this build cannot reach a server.');
  } else if (!apiUrl.startsWith('https://')) {
    console.warn(`Warning: EXPO_PUBLIC_API_URL is "${apiUrl}", but a release build needs https.`);
  }
  return config;
};
