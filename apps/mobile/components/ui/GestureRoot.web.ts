// A browser's gestures need no root of their own, so the library can load after the page.
export { View as GestureRoot } from 'react-native';
