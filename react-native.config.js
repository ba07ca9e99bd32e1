module.exports = {
  dependencies: {
    // iOS attaches files with React Native's own Share.
    'react-native-share': { platforms: { ios: null } },
  },
};
