// Calls to a test server's API. Each gives the reply's body, or throws with its `status` and `body`.

const supertest = require("supertest");

function apiOf(server, accessToken) {
  async function call(method, path, prepare) {
    const request = supertest(server.url)[method](`/api/v1${path}`);
    if (accessToken) request.auth(accessToken, { type: "bearer" });
    const { ok, status, body, text, type } = await prepare(request);
    if (ok) return type === "application/json" ? body : text;
    throw Object.assign(new Error(`${method} ${path}: ${status} ${text}`), { status, body });
  }

  const sending = (method) => (path, body) =>
    call(method, path, (request) =>
      typeof body === "string" ? request.type("text/csv").send(body) : request.send(body),
    );

  return {
    get: (path, query = {}) => call("get", path, (request) => request.query(query)),
    post: sending("post"),
    put: sending("put"),
    patch: sending("patch"),
    delete: sending("delete"),
    sendFile: (path, bytes) =>
      call("post", path, (request) => request.attach("file", bytes, "file")),
    upload: async (image) =>
      (await call("post", "/media", (request) => request.attach("file", image, "photo.jpg")))
        .storageKey,
  };
}

module.exports = { apiOf };
