// What the app has stored in a browser's IndexedDB.

/** The text of each file in one of the app's folders, by name. */
const filesIn = (page, folder) =>
  page.evaluate(async (name) => {
    const answer = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    if (!(await indexedDB.databases()).some((each) => each.name === name)) return {};
    const store = (await answer(indexedDB.open(name))).transaction("files").objectStore("files");
    const [names, files] = await Promise.all([answer(store.getAllKeys()), answer(store.getAll())]);
    const records = files.map(({ bytes }, index) => [names[index], bytes]);
    return Object.fromEntries(
      records
        .filter(([key]) => typeof key === "string")
        .map(([key, bytes]) => [key, new TextDecoder().decode(bytes)]),
    );
  }, folder);

const namesIn = async (page, folder) => Object.keys(await filesIn(page, folder));

const savedReads = async (page) => Object.values(await filesIn(page, "cached-reads")).join("\n");

module.exports = { filesIn, namesIn, savedReads };
