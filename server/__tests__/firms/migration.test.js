// The first release's contractors, jobs and usual contractors become firms' by company name.

const db = require("../../database");
const { knownMigrations, migrate } = require("../../database/migrate");
const { execute } = require("../../database/wholeTables");
const { useServer } = require("../support/server");

useServer();

const FIRST_RELEASE = `
  INSERT INTO developments (name) VALUES ('North'), ('South');
  INSERT INTO users (role, display_name, email, company_name) VALUES
    ('staff', 'Priya', 'priya', 'Ace Tiling'), ('contractor', 'Kumar', 'kumar', 'Ace Tiling'),
    ('contractor', 'Rahim', 'rahim', ' ACE  TILING'), ('contractor', 'Lee', 'lee1', NULL),
    ('contractor', 'Lee', 'lee2', NULL), ('contractor', 'Eric', 'eric', 'Evercoat');
  INSERT INTO memberships (user_id, development_id, created_at, ended_at)
  SELECT u.id, site.id, now() + (email = 'rahim')::int * interval '1 day',
    CASE WHEN email = 'eric' THEN now() END
  FROM users u, developments site WHERE site.name = 'North' OR email = 'kumar';
  INSERT INTO defects (id, development_id, case_number, is_common, common_area, level, category, item,
    location_note, status, contractor_id, target_date, lodged_by, lodged_at, lodged_on, waiting_since,
    masked_category, masked_item, masked_note)
  SELECT gen_random_uuid(), development_id, row_number() OVER (), true, 'Lobby', 1, 'a', 'a', 'a', 'done',
    user_id, now(), user_id, now(), now(), now(), 'a', 'a', 'a'
  FROM memberships JOIN users u ON u.id = user_id WHERE role = 'contractor';
  INSERT INTO usual_contractors
  SELECT development_id, display_name, user_id FROM memberships JOIN users u ON u.id = user_id
  WHERE email IN ('rahim', 'eric');`;

test("each contractor, present or past, has a firm in each development, which has their work", async () => {
  await execute("DROP SCHEMA public CASCADE; CREATE SCHEMA public");
  await migrate(db, { to: knownMigrations().findLast((name) => name.startsWith("20270106")) });
  await execute(FIRST_RELEASE);
  await migrate(db);

  const firms = await db.rows(
    `SELECT concat_ws(' | ', site.name, f.name,
       (SELECT string_agg(email, ' ' ORDER BY email) FROM memberships JOIN users u ON u.id = user_id
         WHERE firm_id = f.id),
       (SELECT count(contractor_id) FROM contractor_jobs WHERE firm_id = f.id),
       (SELECT string_agg(category, ' ') FROM usual_contractors WHERE firm_id = f.id)) AS line
     FROM firms f JOIN developments site ON site.id = f.development_id`,
  );
  expect(firms.map(({ line }) => line).sort()).toEqual([
    "North | Ace Tiling | kumar rahim | 2 | Rahim",
    "North | Evercoat | eric | 1 | Eric",
    "North | Lee | lee1 | 1",
    "North | Lee | lee2 | 1",
    "South | Ace Tiling | kumar | 1",
  ]);
});
