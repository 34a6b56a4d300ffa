import { Directory, File, Paths } from 'expo-file-system';

const getDirectory = (directory) => new Directory(Paths.document, directory);
const getFile = (directory, name) => new File(Paths.document, directory, name);

function deleteIfPresent(file) {
  if (file.exists) file.delete();
}

/** @type {import('../ports/media.js').FileStore} */
export const expoFileStore = {
  async listNames(directory) {
    const parent = getDirectory(directory);
    return parent.exists ? parent.list().map(({ name }) => name) : [];
  },

  async getUri(directory, name) {
    const file = getFile(directory, name);
    return file.exists ? file.uri : null;
  },

  // Android streams into the target, so an interrupted download must not have the final name.
  async download(directory, name, { url, byteSize, signal, onProgress }) {
    const partialFile = new File(Paths.cache, `${name}.partial`);
    try {
      await File.downloadFileAsync(url, partialFile, {
        idempotent: true,
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      if (partialFile.size !== byteSize)
        throw new Error(`${name}: expected ${byteSize} bytes, received ${partialFile.size}`);
      getDirectory(directory).create({ intermediates: true, idempotent: true });
      await partialFile.move(getFile(directory, name), { overwrite: true });
    } catch (error) {
      deleteIfPresent(partialFile);
      throw error;
    }
  },

  remove: async (directory, name) => deleteIfPresent(getFile(directory, name)),
};
