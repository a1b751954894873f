// Declares routes that are closed by default: each names its roles and the shape of its input.

const express = require("express");
const { z } = require("zod");
const { LIMITS } = require("../../rules/limits");
const { inLanguageOf } = require("../language");
const gate = require("../middleware/gate");
const validate = require("../middleware/validate");

const EVERY_ROLE = ["owner", "staff", "contractor"];
const NOTHING = z.object({});
const readJson = express.json({ limit: LIMITS.bodyBytes });

/**
 * `router.get(path, declaration, handler)`, and likewise post, put, patch and delete.
 *
 * A declaration has `summary` and `roles`, and may have `params`, `query` and `body` (zod
 * schemas), `status`, `callerOf` (see the gate) and `before` (middleware that runs after it, such
 * as another body reader).
 * The handler gets `({ caller, params, query, body, req }, res)`. What it returns is sent
 * as JSON; if it returns nothing and sends nothing, the reply is `{}`.
 */
function guardedRouter() {
  const routes = [];
  const declare = (method) => (path, declaration, handler) => {
    if (!declaration.roles?.length) throw new Error(`${method} ${path} must declare its roles`);
    routes.push({ method, path, ...declaration, handler });
  };
  const methods = ["get", "post", "put", "patch", "delete"];
  return { routes, ...Object.fromEntries(methods.map((method) => [method, declare(method)])) };
}

const answer =
  ({ params = NOTHING, query = NOTHING, body, status = 200, handler }) =>
  async (req, res) => {
    const input = {
      caller: req.caller,
      params: validate(params, req.params),
      query: validate(query, req.query),
      body: body && validate(body, req.body ?? {}),
      req,
    };
    const reply = await handler(input, res);
    if (!res.headersSent) res.status(status).json(reply ?? {});
  };

/** Reading an upload can lose the language that the request began in. */
const keepLanguage = (req, res, next) => inLanguageOf(req, next);

/** The Express router that serves a table of declared routes. */
function mountRoutes(routes) {
  const router = express.Router();
  for (const route of routes) {
    const { method, path, roles, callerOf, before = [] } = route;
    router[method](path, gate(roles, callerOf), before, readJson, keepLanguage, answer(route));
  }
  return router;
}

module.exports = { EVERY_ROLE, guardedRouter, mountRoutes };
