const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// Built from this directory: the root's Metro config would bundle the production entry.
module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: '../global.css',
  inlineRem: 16,
});
