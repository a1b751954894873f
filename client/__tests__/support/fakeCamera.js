// Stands in for expo-image-picker and expo-image-manipulator. Pictures land in the system's cache,
// as on a phone. With nothing lined up, the camera and the library each give one good picture.

import { Buffer } from "node:buffer";
import { File, Paths } from "./fakeFileSystem";

const SMALL_JPEG = Buffer.from(
  "/9j/2wBDAAYGBgYHBgcICAcKCwoLCg8ODAwODxYQERAREBYiFRkVFRkVIh4kHhweJB42KiYmKjY+NDI0PkxERExfWl98fKf/2wBDAQYGBgYHBgcICAcKCwoLCg8ODAwODxYQERAREBYiFRkVFRkVIh4kHhweJB42KiYmKjY+NDI0PkxERExfWl98fKf/wgARCAAMABADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAb/xAAUAQEAAAAAAAAAAAAAAAAAAAAE/9oADAMBAAIQAxAAAAC0Dxf/xAAUEAEAAAAAAAAAAAAAAAAAAAAg/9oACAEBAAE/AB//xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oACAECAQE/AH//xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oACAEDAQE/AH//2Q==",
  "base64",
);

let taken = 0;

function fileOf(bytes) {
  const file = new File(Paths.cache, `picture-${(taken += 1)}.jpg`);
  file.write(bytes);
  return file.uri;
}

/** An `undecodable` picture fails on the phone; other bad `bytes` fail only at the server. */
export const picture = ({ bytes = SMALL_JPEG, width = 4032, height = 3024, undecodable } = {}) => ({
  uri: fileOf(undecodable ? "" : bytes),
  width,
  height,
});

export const camera = {
  reset() {
    camera.cancel?.(null);
    /** `next` holds the results to come: each a list of pictures, null to cancel, or a promise. */
    Object.assign(camera, { allowed: true, open: false, next: [], leftOver: null, resizes: [] });
  },
};
camera.reset();

const resultOf = (assets) => ({ canceled: assets === null, assets });

/** As on Android, a picker that has not answered makes every later one say "cancelled". */
async function launch() {
  if (camera.open) return resultOf(null);
  camera.open = true;
  const reset = new Promise((resolve) => (camera.cancel = resolve));
  try {
    return resultOf(
      await Promise.race([camera.next.length > 0 ? camera.next.shift() : [picture()], reset]),
    );
  } finally {
    camera.open = false;
  }
}

export const imagePicker = {
  requestCameraPermissionsAsync: async () => ({ granted: camera.allowed }),
  launchCameraAsync: launch,
  launchImageLibraryAsync: jest.fn(launch),
  async getPendingResultAsync() {
    const { leftOver } = camera;
    camera.leftOver = null;
    return leftOver && resultOf(leftOver);
  },
};

export const imageManipulator = {
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: {
    manipulate: (uri) => ({
      resize: (size) => camera.resizes.push(size),
      release() {},
      async renderAsync() {
        const bytes = uri.startsWith("data:")
          ? Buffer.from(uri.split(",")[1], "base64")
          : new File(uri).bytesSync();
        if (bytes.length === 0) throw new Error("Could not load the image");
        return { saveAsync: async () => ({ uri: fileOf(bytes) }), release() {} };
      },
    }),
  },
};
