// A person's place in the changes feed.

/** `news()` gives what has changed since the last look; `next()` waits for something to. */
async function follow(person, query = {}) {
  let { cursor } = (await person.get("/changes").expect(200)).body;
  async function look(more) {
    const { body } = await person.get("/changes", { ...query, ...more, cursor }).expect(200);
    cursor = body.cursor;
    return body.changes;
  }
  return { news: () => look({ wait: 0 }), next: () => look() };
}

const kindsOf = (changes) => [...new Set(changes.map(({ kind }) => kind))].sort();

module.exports = { follow, kindsOf };
