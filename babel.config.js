/** @param {import('@babel/core').ConfigAPI} api */
module.exports = (api) => {
  api.cache.forever();
  // Some libraries ship `import.meta`, which blanks the web page unless it is transformed.
  return { presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]] };
};
