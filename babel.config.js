const { removeUnusedExports } = require('./scripts/metro/valibot-exports');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // The server address is fixed at build time. Tests set it as they run.
    ...(process.env.NODE_ENV === 'test'
      ? []
      : [['transform-inline-environment-variables', { include: ['SMART_COMPANION_URL'] }]]),
  ],
  overrides: [
    {
      test: file => /node_modules[/\\]valibot[/\\]/.test(file),
      env: { production: { plugins: [removeUnusedExports] } },
    },
  ],
};
