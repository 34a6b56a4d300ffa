// Adds the iOS privacy manifest to app.json, and checks the settings that a release needs.

const COLLECTED_DATA_TYPES = [
  'Name',
  'EmailAddress',
  'UserID',
  'EmailsOrTextMessages',
  'OtherUserContent',
  'ProductInteraction',
  'PurchaseHistory',
];

// The libraries declare their own uses of required-reason APIs, which `pod install` adds.
const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((type) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
};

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
  return { ...config, ios: { ...config.ios, privacyManifests: PRIVACY_MANIFEST } };
};
