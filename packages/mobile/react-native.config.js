// This library is for iOS, and its leftover Android class does not compile.

module.exports = {
  dependencies: {
    'react-native-watch-connectivity': { platforms: { android: null } },
  },
};
