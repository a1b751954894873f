// Stands in for expo-file-system, in memory. It is as strict as the library's own docs: no file
// without its folder, no overwriting unless asked, no deleting what is not there.

import { Buffer } from "node:buffer";

/** Each file's `{ bytes, savedAt }`, by URI. */
export const files = new Map();
const folders = new Set();

/** `fetch(url)` gives a download's bytes. It reaches nothing until a test has a server. */
export const downloads = { fetch: () => Promise.reject(new Error("UnableToDownload")) };

export const Paths = {
  document: { uri: "file:///documents" },
  cache: { uri: "file:///cache" },
};

const join = (parts) => parts.map((part) => part.uri ?? part).join("/");
const parentOf = (uri) => uri.slice(0, uri.lastIndexOf("/"));
const folderExists = (uri) =>
  folders.has(uri) || [Paths.document.uri, Paths.cache.uri].includes(uri);

export const namesIn = (folderUri) =>
  [...files.keys()].filter((uri) => parentOf(uri) === folderUri).map((uri) => new File(uri).name);

function emptyFolder(folderUri) {
  namesIn(folderUri).forEach((name) => files.delete(`${folderUri}/${name}`));
}

/** What the system does when it runs short of space. */
export function emptySystemCache() {
  for (const uris of [files, folders]) {
    for (const uri of uris.keys()) if (uri.startsWith(Paths.cache.uri)) uris.delete(uri);
  }
}

export function wipeFileSystem() {
  files.clear();
  folders.clear();
}

function must(condition, message) {
  if (!condition) throw new Error(message);
}

export class File {
  constructor(...parts) {
    this.uri = join(parts);
  }

  static async downloadFileAsync(url, destination, { idempotent } = {}) {
    must(idempotent || !destination.exists, "DestinationAlreadyExists");
    destination.write(await downloads.fetch(url));
    return destination;
  }

  get name() {
    return this.uri.slice(this.uri.lastIndexOf("/") + 1);
  }

  get exists() {
    return files.has(this.uri);
  }

  get size() {
    return files.get(this.uri)?.bytes.length ?? 0;
  }

  get lastModified() {
    return files.get(this.uri)?.savedAt ?? null;
  }

  bytesSync() {
    must(this.exists, `No such file: ${this.uri}`);
    return files.get(this.uri).bytes;
  }

  bytes = async () => this.bytesSync();

  text = async () => this.bytesSync().toString();

  base64 = async () => this.bytesSync().toString("base64");

  create({ overwrite } = {}) {
    must(overwrite || !this.exists, "The file already exists");
    this.write("");
  }

  write(content, { encoding } = {}) {
    must(folderExists(parentOf(this.uri)), `No such folder: ${parentOf(this.uri)}`);
    files.set(this.uri, { bytes: Buffer.from(content, encoding), savedAt: Date.now() });
  }

  delete() {
    must(files.delete(this.uri), `No such file: ${this.uri}`);
  }

  async copy(destination, { overwrite } = {}) {
    must(overwrite || !destination.exists, "The destination already exists");
    destination.write(this.bytesSync());
  }

  async move(destination, options) {
    await this.copy(destination, options);
    this.delete();
    this.uri = destination.uri;
  }
}

export class Directory {
  constructor(...parts) {
    this.uri = join(parts);
  }

  get exists() {
    return folderExists(this.uri);
  }

  moveSync(destination) {
    destination.create();
    for (const name of namesIn(this.uri)) {
      files.set(`${destination.uri}/${name}`, files.get(`${this.uri}/${name}`));
    }
    this.delete();
    this.uri = destination.uri;
  }

  create({ idempotent } = {}) {
    must(idempotent || !folderExists(this.uri), "The folder already exists");
    folders.add(this.uri);
  }

  get size() {
    return namesIn(this.uri).reduce((total, name) => total + new File(this, name).size, 0);
  }

  info = () => ({ files: namesIn(this.uri) });

  list() {
    return namesIn(this.uri).map((name) => new File(this, name));
  }

  delete() {
    must(folders.delete(this.uri), `No such folder: ${this.uri}`);
    emptyFolder(this.uri);
  }
}

/** A phone's FormData takes a file as `{ uri, name, type }`, and reads it when the call is sent. */
export const phoneFormData = (FormData, Blob) =>
  class PhoneFormData extends FormData {
    append(field, value) {
      if (!value.uri) return super.append(field, value);
      const blob = new Blob([new File(value.uri).bytesSync()], { type: value.type });
      return super.append(field, blob, value.name);
    }
  };
