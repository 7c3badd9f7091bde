/** @param {import('@babel/core').ConfigAPI} api */
module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Metro splits the bundle at each `import()`. Jest needs it turned into a `require`.
  plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [],
});
