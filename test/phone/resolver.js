const resolveNative = require('@react-native/jest-preset/jest/resolver');

/**
 * Firestore talks through the phone's XMLHttpRequest, which is not there under Jest, so Firebase resolves to its
 * Node builds. Auth keeps its React Native build, with the persistence that the app relies on.
 */
module.exports = (request, options) => {
  if (!/^@?firebase\//.test(request)) return resolveNative(request, options);
  const build = request === '@firebase/auth' ? 'react-native' : 'node';
  return options.defaultResolver(request, { ...options, conditions: [build, 'require', 'default'] });
};
