// iOS signs in with Apple, so Google's sign-in SDK stays out of the iOS app.
module.exports = {
  dependencies: {
    'react-native-nitro-google-signin': { platforms: { ios: null } },
  },
};
