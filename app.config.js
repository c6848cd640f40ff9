// Adds the operator's own values to app.json.
module.exports = ({ config }) => {
  const passkeyDomain = process.env.EXPO_PUBLIC_PASSKEY_DOMAIN;
  return {
    ...config,
    ios: {
      ...config.ios,
      associatedDomains: passkeyDomain ? [`webcredentials:${passkeyDomain}`] : [],
    },
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_JSON },
  };
};
