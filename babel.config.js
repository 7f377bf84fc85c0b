module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    env: {
      // Bundles only the Paper components that the app imports.
      production: { plugins: ['react-native-paper/babel'] },
      // Metro handles `import()` by itself, and Jest does not.
      test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
    },
  };
};
