/** A `MediaStore` whose URLs are fetchable `data:` URLs that end with the stored path. */
export function createMemoryMediaStore() {
  const files = new Map();
  return {
    files,
    async put(path, bytes) {
      files.set(path, Buffer.from(bytes));
    },
    async getUrl(path) {
      // As with a presigned URL, signing succeeds for a missing file and fetching it fails.
      if (!files.has(path)) return `missing:${path}`;
      return `data:application/octet-stream;base64,${files.get(path).toString("base64")}#${path}`;
    },
    async delete(path) {
      files.delete(path);
    },
  };
}
