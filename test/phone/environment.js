const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Keeps Node's fetch within reach, since Expo puts one in its place that needs a phone's network stack. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  constructor(...args) {
    super(...args);
    this.global.nodeFetch = fetch;
  }
};
