// The parts of Sentry that crash reports never call: [the importing file, what it imports].
// Metro leaves them out of the bundles, and Jest does too, so that the tests run what ships.
module.exports = [
  [/\/@sentry\//, /^@sentry-internal\/(replay|replay-canvas|feedback)$/],
  [
    /\/@sentry\/core\/build\/\w+\/[^/]*$/,
    /\/(mcp-server|openai|anthropic-ai|google-genai|langchain|langgraph|vercel-ai|supabase|zoderrors|featureFlags)\b/,
  ],
  [/\/@sentry\/browser\/.*\/(prod|dev)\/[^/]*$/, /^\.\/(tracing|profiling|feedback|integrations\/featureFlags)/],
  [/\/@sentry-internal\/browser-utils\/build\/\w+\/[^/]*$/, /^\.\/metrics\//],
  [/\/@sentry\/react\/build\/\w+\/[^/]*$/, /router|redux/],
  [
    /\/@sentry\/react-native\/dist\/js\/[^/]*$/,
    /^\.\/(feedback\/|tracing$|touchevents|replay\/CustomMask|integrations\/default)/,
  ],
];
