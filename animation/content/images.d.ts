declare module '*.webp' {
  const assetId: number;
  export default assetId;
}
