module.exports = {
  project: {
    // `npm run dev` and `npm run build` install the pods themselves, through Bundler.
    ios: { automaticPodsInstallation: false },
  },
  dependencies: {
    // Its pod copies every icon font into the app. The Xcode project adds Ionicons alone.
    'react-native-vector-icons': { platforms: { ios: null } },
  },
};
