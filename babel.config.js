module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // The server address is fixed at build time. Tests set it as they run.
  plugins:
    process.env.NODE_ENV === 'test'
      ? []
      : [['transform-inline-environment-variables', { include: ['SMART_COMPANION_URL'] }]],
};
