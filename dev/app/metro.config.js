const config = require('@banquette/mobile/create-metro-config')(__dirname);

// The browser map's street tiles.
config.resolver.assetExts.push('mvt');

module.exports = config;
