module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Jest cannot run `import()`.
  plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [],
});
