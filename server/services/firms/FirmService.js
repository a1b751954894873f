// A development's firms: listing, renaming, merging, and putting one under a main contractor.

const db = require("../../database");
const Conditions = require("../../database/Conditions");
const withNamedLock = require("../../database/withNamedLock");
const { conflict, invalid } = require("../../errors");
const CaseHistory = require("../history/CaseHistory");

const firmsWhere = (where) =>
  db.rows(
    `SELECT f.*, (SELECT coalesce(json_agg(json_build_object('id', u.id, 'displayName', u.display_name)
         ORDER BY lower(u.display_name)), '[]')
       FROM memberships m JOIN users u ON u.id = m.user_id
       WHERE m.firm_id = f.id AND m.ended_at IS NULL) AS workers
     FROM firms f WHERE ${where} ORDER BY lower(f.name), f.id`,
    where.bind,
  );

const find = async (id) => (await firmsWhere(new Conditions().equals("f.id", id)))[0];

const leadsFirms = async ({ id }) =>
  Boolean(await db.row("SELECT FROM firms WHERE parent_id = $id LIMIT 1", { id }));

/** Runs `work` on the firm as it is once nobody else can change the development's people. */
async function changeFirm(caller, id, work) {
  const { developmentId } = caller.inScope(await find(id), "firm");
  return withNamedLock(`people:${developmentId}`, async () =>
    work(caller.inScope(await find(id), "firm")),
  );
}

async function otherFirm(firm, id, field) {
  const other = await find(id);
  if (other?.developmentId === firm.developmentId && other.id !== firm.id) return other;
  throw invalid("Choose another firm in this development.", { field });
}

/** Those who were invited under a firm's earlier name still join it. */
const redirectInvites = ({ developmentId, nameKey }, name) =>
  db.rows(
    `UPDATE invites SET company_name = $name WHERE development_id = $developmentId
       AND role = 'contractor' AND used_at IS NULL AND firm_key(company_name) = $nameKey`,
    { developmentId, nameKey, name },
  );

async function rename(firm, name) {
  const { id, developmentId } = firm;
  const twin = await db.row(
    `SELECT name FROM firms
     WHERE development_id = $developmentId AND name_key = firm_key($name) AND id <> $id`,
    { id, developmentId, name },
  );
  if (twin) {
    throw conflict(
      "firmExists",
      `There is already a firm called ${twin.name}. Merge them instead.`,
    );
  }
  await db.rows("UPDATE firms SET name = $name, name_key = firm_key($name) WHERE id = $id", {
    id,
    name,
  });
  await redirectInvites(firm, name);
}

const twoLevels = (message) => conflict("twoLevels", message);

async function putUnder(firm, parentId) {
  const parent = parentId && (await otherFirm(firm, parentId, "parentId"));
  if (parent?.parentId) {
    throw twoLevels(`${parent.name} works under a main contractor, so it cannot be one.`);
  }
  if (parent && (await leadsFirms(firm))) {
    throw twoLevels(`${firm.name} is a main contractor, so it cannot work under another.`);
  }
  await db.rows("UPDATE firms SET parent_id = $parentId WHERE id = $id", { id: firm.id, parentId });
}

/** Every column that names a firm, read from the schema so that none is missed. Workers first. */
const columnsNamingFirms = () =>
  db.rows(
    `SELECT conrelid::regclass::text AS table_name, quote_ident(attname) AS column_name
     FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1]
     WHERE confrelid = 'firms'::regclass ORDER BY conrelid <> 'memberships'::regclass, 1`,
  );

async function absorb(kept, firm) {
  const ids = { keptId: kept.id, id: firm.id };
  // Defects first and memberships second, which is the order in which a move locks them.
  await db.rows(
    "SELECT count(*) FROM (SELECT FROM defects WHERE firm_id = $id ORDER BY id FOR NO KEY UPDATE) d",
    { id: firm.id },
  );
  for (const { tableName, columnName } of await columnsNamingFirms()) {
    await db.rows(`UPDATE ${tableName} SET ${columnName} = $keptId WHERE ${columnName} = $id`, ids);
  }
  await CaseHistory.mergeFirms(firm, kept);
  await db.rows("DELETE FROM firms WHERE id = $id", { id: firm.id });
}

class FirmService {
  /** Staff get every firm of a development. A contractor gets their own and those under it. */
  static list(caller, developmentId) {
    const sites = developmentId ? [caller.siteOf(developmentId)] : caller.memberships;
    const where = new Conditions();
    where.oneOf(
      "f.development_id",
      sites.map((site) => site.developmentId),
    );
    if (caller.role === "contractor") where.oneOf("f.id", caller.firmIds);
    return firmsWhere(where);
  }

  /** A null `parentId` takes the firm from under its main contractor. */
  static update(caller, id, { name, parentId }) {
    return changeFirm(caller, id, async (firm) => {
      if (name !== undefined) await rename(firm, name);
      if (parentId !== undefined) await putUnder(firm, parentId);
      return find(id);
    });
  }

  /** Moves a firm's workers, jobs and firms to another, which is returned, and removes it. */
  static merge(caller, id, intoId) {
    return changeFirm(caller, id, async (firm) => {
      const kept = await otherFirm(firm, intoId, "intoId");
      if (kept.parentId === firm.id) await putUnder(kept, null);
      else if (kept.parentId && (await leadsFirms(firm))) {
        throw twoLevels(`${firm.name} is a main contractor, and ${kept.name} works under another.`);
      }
      await absorb(kept, firm);
      // A firm of one becomes a firm by name, which later invites can join.
      if (!kept.nameKey) await rename(kept, kept.name);
      await redirectInvites(firm, kept.name);
      return find(kept.id);
    });
  }
}

module.exports = FirmService;
