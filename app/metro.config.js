const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Metro's development server calls Promise.withResolvers, which Node 20 lacks.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) => {
    Object.assign(resolvers, { resolve, reject });
  });
  return resolvers;
};

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The repository root holds the domain workspace and the hoisted node_modules.
  watchFolders: [path.resolve(__dirname, '..')],
});
