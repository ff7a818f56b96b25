/** Metro resolves an HTML file to its ID in the asset registry. */
declare module '*.html' {
  const assetId: number;
  export default assetId;
}
