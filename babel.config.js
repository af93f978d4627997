module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Jest runs CommonJS, where import() has to become require().
    test: { plugins: ['dynamic-import-node'] },
  },
};
