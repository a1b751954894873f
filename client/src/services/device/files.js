// Folders of files on a phone. Callers keep names, never URIs: iOS moves the app's folder on each
// update.

import { Directory, File, Paths } from "expo-file-system";

const JPEG_START = 0xff;
const PNG_START = 0x89;

/** For work that exists nowhere else. iOS copies it to iCloud. */
export const openFolder = (folderName) => folderAt(() => new Directory(Paths.document, folderName));

/** For what can be fetched again. The system may empty it when it is short of space. */
export function openCacheFolder(folderName) {
  return folderAt(() => {
    const folder = new Directory(Paths.cache, folderName);
    // Release 1 kept its caches among the documents.
    const earlier = !folder.exists && new Directory(Paths.document, folderName);
    if (earlier?.exists) earlier.moveSync(folder);
    return folder;
  });
}

/** A download's headers cannot be read, and a Wi-Fi sign-in page must not be kept as a photo. */
const isImage = ([first]) => first === JPEG_START || first === PNG_START;

function folderAt(locate) {
  const directory = () => {
    const folder = locate();
    folder.create({ idempotent: true });
    return folder;
  };
  const fileAt = (name) => new File(directory(), name);
  const existing = (name) => {
    const file = fileAt(name);
    return file.exists ? file : null;
  };

  return {
    /** An address that an image can show, or null when there is no such file. */
    uriOf: async (name) => existing(name)?.uri ?? null,

    /** The JPEG as a part for FormData, or null when there is no such file. */
    async formPart(name) {
      const file = existing(name);
      return file && { uri: file.uri, name, type: "image/jpeg" };
    },

    copyIn: async (name, uri) => new File(uri).copy(fileAt(name), { overwrite: true }),

    // Android leaves half a file behind when a download breaks, so it is moved in once whole.
    async download(name, url) {
      const whole = await File.downloadFileAsync(url, new File(Paths.cache, name), {
        idempotent: true,
      });
      if (!isImage(await whole.bytes())) {
        whole.delete();
        throw new Error("Something other than the server answered.");
      }
      await whole.move(fileAt(name), { overwrite: true });
    },

    readText: async (name) => existing(name)?.text() ?? null,

    writeText: async (name, text) => fileAt(name).write(text),

    remove: async (name) => existing(name)?.delete(),

    names: async () => directory().info().files,

    bytes: async () => directory().size,

    /** Slow for thousands of files: the library parses each one's address, with the screen held. */
    list: async () =>
      directory()
        .list()
        .map((file) => ({ name: file.name, bytes: file.size, savedAt: file.lastModified })),

    clear: async () => directory().delete(),
  };
}
