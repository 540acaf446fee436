module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Rewrites react-native-paper imports so that unused components are not bundled.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
