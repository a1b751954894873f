// The success bodies of the routes about accounts, invites, members and firms.

const { z } = require("zod");
const { HANDOVER_LABELS } = require("../../../rules/bookings");
const { LANGUAGES } = require("../../../rules/language");
const { CSV, NOTHING, day, flag, id, instant, int, list, object, role, text } = require("./terms");
const { countsOf, named, oneOf, onlyFor, orNull, sometimes } = require("./terms");

const user = named("User", "The signed-in user", {
  id,
  role,
  displayName: text,
  email: text,
  language: oneOf(LANGUAGES),
  mayCreateDevelopment: flag,
  mailNotices: flag,
  canBeMailed: flag,
  hasPassword: flag,
  ...orNull({ phone: text, companyName: text }),
  memberships: list(
    object({
      id,
      developmentId: id,
      developmentName: text,
      timezone: text,
      ...onlyFor(["contractor"], { firmId: id, firmName: text }),
      ...onlyFor(["owner", "staff"], {
        rescheduleCutoffHours: int,
        defaultRepairDays: int,
        ...orNull({ unitId: id, unitRef: text, liabilityEndsOn: day }),
        ...orNull({ handoverStatus: oneOf(HANDOVER_LABELS) }),
      }),
    }),
  ),
});

const session = {
  accessToken: text,
  refreshToken: text.optional().describe("Left out with `useCookie`"),
  cursor: text.describe("Where to start following `GET /changes`"),
  user,
};

const passkeyOptions = {
  options: z.looseObject({ challenge: text }).describe("WebAuthn's options, in their JSON form"),
};
const passkey = named("Passkey", "One of a user's passkeys", {
  id,
  createdAt: instant,
  ...orNull({ lastUsedAt: instant }),
});

const person = {
  id,
  role,
  email: text,
  ...orNull({ companyName: text, unitId: id, unitRef: text }),
};
const invite = named("Invite", "`code` and `link` are only in the reply that made them", {
  ...person,
  developmentId: id,
  state: oneOf(["waiting", "accepted", "revoked", "expired"]),
  needsLink: flag,
  createdAt: instant,
  expiresAt: instant,
  ...orNull({ name: text, mailState: text, mailProblem: text, usedAt: instant }),
  ...sometimes({ code: text, link: text }),
});
const invites = list(invite);

const membership = object({
  ...person,
  userId: id,
  displayName: text,
  ...orNull({ firmId: id, phone: text, lastResetLink: object({ at: instant, by: text }) }),
});

const firm = named("Firm", "A firm. A contractor gets only their own firm's workers", {
  id,
  developmentId: id,
  name: text,
  workers: list(object({ id, displayName: text })),
  ...orNull({ parentId: id }),
  ...onlyFor(["staff"], { named: flag }),
  ...onlyFor(["contractor"], { own: flag }),
});

const usual = { category: text, firmId: id, ...orNull({ contractorId: id }) };
const unitPeople = { people: list(object({ id, entry: text })) };

module.exports = {
  "post /auth/sign-in": session,
  "post /auth/passkey-options": passkeyOptions,
  "post /auth/refresh": session,
  "post /auth/sign-out": NOTHING,
  "post /auth/forgot-password": { mailEnabled: flag },
  "post /auth/reset-preview": { reset: object({ email: text }) },
  "post /auth/reset-password": session,

  "get /me": { user },
  "patch /me": { user },
  "post /me/password": { user },
  "get /me/passkeys": { passkeys: list(passkey) },
  "post /me/passkey-options": passkeyOptions,
  "post /me/passkeys": { passkey },
  "delete /me/passkeys/:id": NOTHING,

  "post /invites": { invite },
  "post /invites/import": { invites, skipped: int },
  "get /invites": { invites, mailEnabled: flag },
  "post /invites/retry-mail": { retried: int },
  "post /invites/:id/share": { invite },
  "post /invites/:id/reissue": { invite },
  "post /invites/:id/revoke": { invite },
  "get /exports/invites.csv": CSV,
  "post /invites/preview": {
    invite: object({
      role,
      hasAccount: flag,
      ...orNull({ email: text, name: text, developmentName: text, unitRef: text }),
    }),
  },
  "post /invites/passkey-options": passkeyOptions,
  "post /invites/accept": { ...session, ...orNull({ membershipId: id }) },
  "post /units/:id/transfer": { invites },

  "get /memberships": { memberships: list(membership) },
  "delete /memberships/:id": { invitesNeedingLinks: invites },
  "post /memberships/:id/reset-link": { reset: object({ link: text, hours: int }) },
  "get /contractors": {
    contractors: list(
      object({ id, displayName: text, firmId: id, ...orNull({ companyName: text }) }),
    ),
  },
  "get /units/:id/owners": {
    owners: list(
      object({
        id,
        displayName: text,
        email: text,
        mailing: text,
        ...orNull({ phone: text, lastSeenAt: instant }),
      }),
    ),
    reminder: text,
  },
  "get /units/:id/people": unitPeople,
  "post /units/:id/people": unitPeople,
  "delete /unit-people/:id": unitPeople,

  "get /firms": { firms: list(firm) },
  "get /firms/workload": {
    workload: list(object({ firmId: id, ...countsOf(["open", "overdue", "mine"]) })),
  },
  "patch /firms/:id": { firm },
  "post /firms/:id/merge": { firm },
  "get /usual-contractors": {
    usualContractors: list(object(usual)),
    byItem: list(object({ ...usual, item: text })),
    atLodgement: object({ on: flag, ...orNull({ turnedOnBy: text }) }),
  },
  "put /usual-contractors": NOTHING,
  "put /usual-contractors/at-lodgement": NOTHING,
};
