module.exports = {
  presets: ['babel-preset-expo'],
  // Keeps the components of Paper that the app does not use out of its bundle.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
