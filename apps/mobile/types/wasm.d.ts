/** Metro bundles these as assets. */
declare module '*.wasm' {
  const asset: number;
  export default asset;
}
