import {
  choosePictures,
  compressPicture,
  recoverPictures,
  takePicture,
} from "../../src/services/device/camera";
import { openCacheFolder, openFolder } from "../../src/services/device/files";
import { withLock } from "../../src/services/device/tabs";
import { keepOnlyPhotos, trimPhotoCache } from "../../src/services/offline/photoCache";
import { camera, imagePicker, picture } from "../support/fakeCamera";
import {
  Directory,
  downloads,
  emptySystemCache,
  File,
  files,
  wipeFileSystem,
} from "../support/fakeFileSystem";

beforeEach(() => {
  wipeFileSystem();
  camera.reset();
});

describe("the camera", () => {
  test("a refusal, a cancellation and a picture are told apart", async () => {
    const taken = picture();
    camera.next.push(null, [taken]);
    expect([await takePicture(), await takePicture()]).toEqual([[], [taken]]);

    camera.allowed = false;
    expect(await takePicture()).toBeNull();
  });

  test("a double tap is harmless, but a picker that stays unanswered is reported as stuck", async () => {
    let answer;
    camera.next.push(new Promise((resolve) => (answer = resolve)));
    const first = choosePictures(1);
    expect(await choosePictures(1)).toEqual([]);

    const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now() + 30_000);
    await expect(takePicture()).rejects.toMatchObject({ code: "pickerStuck" });
    answer(null);
    await first;
    expect(await takePicture()).toHaveLength(1);
    clock.mockRestore();
  });

  test("a picker that failed does not hold up the next", async () => {
    camera.next.push(Promise.reject(new Error("Failed to parse PhotoPicker result")), null);
    await expect(choosePictures(1)).rejects.toThrow("Failed");
    expect(await choosePictures(1)).toEqual([]);
  });

  test("the library is asked for no more than there is room for", async () => {
    await choosePictures(4);
    expect(imagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ selectionLimit: 4 }),
    );
  });

  test("a picture left over from a closed app is given once", async () => {
    const left = picture();
    camera.leftOver = [left];
    expect([await recoverPictures(), await recoverPictures()]).toEqual([[left], []]);
  });

  test.each([
    [4032, 3024, [{ width: 1600 }]],
    [3024, 4032, [{ height: 1600 }]],
    [1600, 900, []],
  ])(
    "a picture of %i by %i is cut on its long edge, and never enlarged",
    async (width, height, resizes) => {
      await compressPicture(picture({ width, height }));
      expect(camera.resizes).toEqual(resizes);
    },
  );
});

describe("a folder", () => {
  const folder = openFolder("test");

  test("keeps a copy that outlives the system's cache, and can be uploaded", async () => {
    await folder.copyIn("a.jpg", picture({ bytes: "pixels" }).uri);
    emptySystemCache();

    const part = await folder.formPart("a.jpg");
    expect(part).toMatchObject({ name: "a.jpg", type: "image/jpeg" });
    expect(await new File(part.uri).text()).toBe("pixels");
    expect(await folder.list()).toEqual([{ name: "a.jpg", bytes: 6, savedAt: expect.any(Number) }]);
  });

  test("gives null for a missing file, and goes on working once cleared", async () => {
    await folder.writeText("a", "one");
    await folder.clear();
    await folder.remove("a");
    expect(
      await Promise.all([folder.uriOf("a"), folder.readText("a"), folder.formPart("a")]),
    ).toEqual([null, null, null]);

    await folder.writeText("b", "two");
    expect(await folder.names()).toEqual(["b"]);
  });

  test("never holds half a download", async () => {
    jest.spyOn(File, "downloadFileAsync").mockImplementationOnce(async (url, destination) => {
      destination.write("hal");
      throw new Error("The connection was lost");
    });
    await expect(folder.download("a.jpg", "a-url")).rejects.toThrow("lost");
    expect(await folder.names()).toEqual([]);

    downloads.fetch = async () => Buffer.from("\xff\xd8whole", "latin1");
    await folder.download("a.jpg", "a-url");
    expect(await folder.readText("a.jpg")).toContain("whole");
    expect(files.size).toBe(1);
  });

  test("never holds a Wi-Fi sign-in page in place of a photo", async () => {
    downloads.fetch = async () => "<html>Sign in</html>";
    await expect(folder.download("a.jpg", "a-url")).rejects.toThrow("other than the server");
    expect(files.size).toBe(0);
  });
});

test("a cache leaves the documents whole, and goes on working once the system empties it", async () => {
  await openFolder("cached-reads").writeText("reads.json", "from release 1");
  const cache = openCacheFolder("cached-reads");
  expect(await cache.readText("reads.json")).toBe("from release 1");
  expect([...files.keys()]).toEqual(["file:///cache/cached-reads/reads.json"]);

  emptySystemCache();
  expect(await cache.readText("reads.json")).toBeNull();
  await cache.writeText("reads.json", "again");
  expect(await cache.readText("reads.json")).toBe("again");
});

describe("the photo cache", () => {
  const folder = openCacheFolder("cached-photos");

  async function cache(keys, megabytes) {
    for (const [savedAt, key] of keys.entries()) {
      await folder.writeText(`full-${key}.jpg`, "");
      const bytes = { length: megabytes * 1024 * 1024 };
      files.set(await folder.uriOf(`full-${key}.jpg`), { bytes, savedAt });
    }
  }

  test("is tidied without looking at each file while it is within its limit", async () => {
    const list = jest.spyOn(Directory.prototype, "list");
    await cache(["a", "b", "c"], 160);
    await trimPhotoCache();
    await keepOnlyPhotos(["a", "c"]);
    expect(await folder.names()).toEqual(["full-a.jpg", "full-c.jpg"]);
    expect(list).not.toHaveBeenCalled();
  });

  test("drops its oldest photos once past its limit, and leaves room", async () => {
    await cache(["a", "b", "c", "d"], 160);
    await trimPhotoCache();
    expect(await folder.names()).toEqual(["full-c.jpg", "full-d.jpg"]);
  });
});

test("work under one lock takes turns, and a failure frees the lock", async () => {
  const events = [];
  const work = (name) => async () => {
    events.push(`${name} begins`);
    await new Promise((resolve) => setTimeout(resolve));
    events.push(`${name} ends`);
    throw new Error(name);
  };
  await Promise.allSettled([withLock("lock", work("a")), withLock("lock", work("b"))]);
  expect(events).toEqual(["a begins", "a ends", "b begins", "b ends"]);
});
