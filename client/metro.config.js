const { withSentryResolver } = require('@sentry/react-native/metro');
const { getDefaultConfig } = require('expo/metro-config');

const appSources = require('./scripts/appSources');
const subsetIcons = require('./scripts/subsetIcons');
const treeShake = require('./scripts/treeShake');

// The libraries' own single-file builds, which minify far better than the same code in modules.
const webEntries = {
  axios: 'axios/dist/browser/axios.cjs',
  '@microsoft/signalr': '@microsoft/signalr/dist/browser/signalr.min.js',
  // The stack navigator imports all of react-native-web for this one name, which costs 7 kB compressed.
  'react-native-web/dist/index': require.resolve('./scripts/interactionManager.js'),
};

// Only a build that has somewhere to send crash reports carries Sentry.
const phoneEntries = process.env.SENTRY_DSN
  ? { '@/device/crashReports': require.resolve('./device/sentryReports.ts') }
  : {};

/**
 * Libraries cut down to the exports that the app uses. The development server keeps them whole, since the app changes
 * while it runs.
 */
async function cutDownEntries() {
  if (process.env.NODE_ENV !== 'production') return {};
  const sources = appSources();
  return {
    // `z.core` is there for its types, and would bring in everything.
    zod: treeShake('zod', sources.match(/(?<=\bz\s*\.)(?!core\b)\w+/g)),
    '@tanstack/react-query': treeShake(
      '@tanstack/react-query',
      sources.match(/\w+(?=[^{]*\} from '@tanstack\/react-query')/g),
    ),
    '@expo/vector-icons/Ionicons': await subsetIcons(sources),
  };
}

module.exports = cutDownEntries().then((cutDown) => {
  const config = getDefaultConfig(__dirname);
  // A module runs when it is first used, so that showing a QR code waits for none that it does not need.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  config.resolver.resolveRequest = (context, name, platform) => {
    const entry = cutDown[name] ?? (platform === 'web' ? webEntries : phoneEntries)[name];
    return context.resolveRequest(context, entry ?? name, platform);
  };
  // Sentry's own switch, which leaves out its screen recorder.
  return withSentryResolver(config, false);
});
