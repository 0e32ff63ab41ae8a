const app = require('@banquette/mobile/app.config');

/** Its own ids let it sit beside the real app on one phone. @type {import('expo/config').ExpoConfig} */
module.exports = {
  ...app,
  name: 'Banquette Dev',
  slug: 'banquette-dev',
  scheme: 'banquette-dev',
  ios: { ...app.ios, bundleIdentifier: `${app.ios.bundleIdentifier}.dev` },
  android: { ...app.android, package: `${app.android.package}.dev` },
};
