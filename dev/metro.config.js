const { mergeConfig } = require('@react-native/metro-config');
const shipped = require('../metro.config');

// A debug build always asks Metro for /index.bundle. This answers with the dev entry point.
module.exports = mergeConfig(shipped, {
  server: {
    rewriteRequestUrl: url =>
      url.replace(/(\/dev)?\/index\.(bundle|map)/, '/dev/index.$2'),
  },
});
