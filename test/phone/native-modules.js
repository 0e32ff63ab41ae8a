/* global jest */
// Only what is written in native code is replaced. The libraries' own JavaScript runs.
require('react-native-gesture-handler/jestSetup');

globalThis.fetch = globalThis.nodeFetch;

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

const { NativeModules, UIManager } = require('react-native');

NativeModules.RNMapsAirModule = {};
NativeModules.RNDatePicker = { addListener: jest.fn(), removeListeners: jest.fn() };
UIManager.hasViewManagerConfig = () => true;

// A list draws no rows until it has been measured.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(100),
  };
});
