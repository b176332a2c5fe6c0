declare module '*.webp' {
  const assetId: number;
  export default assetId;
}

declare module '*.html' {
  const assetId: number;
  export default assetId;
}
