module.exports = require('@banquette/mobile/create-metro-config')(__dirname);
