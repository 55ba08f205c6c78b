/// <reference types="expo/types" />

/** Metro resolves an image file to an asset reference. */
declare module '*.jpg' {
  const asset: number;
  export default asset;
}
