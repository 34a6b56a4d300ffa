/**
 * A FileStore whose `files` maps relative paths to their bytes, below a `rootUri` that a test may
 * change. `conditions.isOffline` fails downloads, and `conditions.beforeDownload(name)` may delay or
 * fail one.
 */
export function createMemoryFileStore(conditions) {
  const files = new Map();
  const fileStore = {
    files,
    rootUri: 'file:///documents',
    async listNames(directory) {
      const paths = [...files.keys()].filter((path) => path.startsWith(`${directory}/`));
      return paths.map((path) => path.slice(directory.length + 1));
    },
    async getUri(directory, name) {
      const path = `${directory}/${name}`;
      return files.has(path) ? `${fileStore.rootUri}/${path}` : null;
    },
    async download(directory, name, { url, byteSize, signal, onProgress }) {
      await conditions.beforeDownload?.(name);
      if (conditions.isOffline) throw new Error('the phone is offline');
      const bytes = Buffer.from(await (await fetch(url, { signal })).arrayBuffer());
      if (bytes.length !== byteSize)
        throw new Error(`${name}: expected ${byteSize} bytes, received ${bytes.length}`);
      onProgress(bytes.length);
      files.set(`${directory}/${name}`, bytes);
    },
    async remove(directory, name) {
      files.delete(`${directory}/${name}`);
    },
  };
  return fileStore;
}
