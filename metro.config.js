const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const serverDirectory = path.join(__dirname, 'server').replace(/\W/g, '\\$&');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // The app shares only server/src/domain. With server/node_modules hidden,
    // the domain's libphonenumber-js resolves to the app's copy.
    blockList: [
      new RegExp(`^${serverDirectory}[/\\\\](?!src$|src[/\\\\]domain\\b)`),
      /[/\\]__tests__[/\\]/,
    ],
  },
});
