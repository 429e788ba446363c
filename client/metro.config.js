const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { getDefaultConfig } = require('expo/metro-config');

function getConfigWithSentry() {
  const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });
  const { resolveRequest } = config.resolver;
  config.resolver.resolveRequest = (context, name, platform) => {
    const takesSentry = name === '@/device/crashReports' && platform !== 'web';
    return resolveRequest(context, takesSentry ? require.resolve('./device/sentryReports.ts') : name, platform);
  };
  return config;
}

// Only a build that has somewhere to send crash reports carries Sentry.
const config = process.env.SENTRY_DSN ? getConfigWithSentry() : getDefaultConfig(__dirname);

// A module runs when it is first used, so that showing a QR code waits for none that it does not need.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
