/** react-native-maps has no browser build. */
export function googleMap(): null {
  return null;
}
