module.exports = require('@banquette/mobile/babel.config');
