const { withSentryResolver } = require('@sentry/react-native/metro');
const { getDefaultConfig } = require('expo/metro-config');

const shakenZod = require('./shakenZod');

const config = getDefaultConfig(__dirname);

// The libraries' own single-file builds, which minify far better than the same code in modules.
const webEntries = {
  axios: 'axios/dist/browser/axios.cjs',
  '@microsoft/signalr': '@microsoft/signalr/dist/browser/signalr.min.js',
};

// Only a build that has somewhere to send crash reports carries Sentry.
const phoneEntries = process.env.SENTRY_DSN
  ? { '@/device/crashReports': require.resolve('./device/sentryReports.ts') }
  : {};

const zodFile = shakenZod();

config.resolver.resolveRequest = (context, name, platform) => {
  if (name === 'zod') return { type: 'sourceFile', filePath: zodFile };
  const entry = (platform === 'web' ? webEntries : phoneEntries)[name];
  return context.resolveRequest(context, entry ?? name, platform);
};

// Sentry's own switch, which leaves out its screen recorder.
module.exports = withSentryResolver(config, false);
