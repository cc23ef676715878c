const ASSET_URLS = import.meta.glob<string>('../../assets/{fonts,samples}/*', {
  query: '?url',
  import: 'default',
  eager: true,
});

/** `assetPath` is relative to the assets directory. */
export async function fetchAsset(assetPath: string): Promise<ArrayBuffer> {
  const url = ASSET_URLS[`../../assets/${assetPath}`];
  if (!url) throw new RangeError(`assetPath "${assetPath}" is not a bundled asset`);
  return (await fetch(url)).arrayBuffer();
}
