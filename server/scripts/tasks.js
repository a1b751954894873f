// What each command does to a connected database, in its own process or in the running server's.
// A task returns the text to print.

const { countOf } = require("../../rules/wording");
const db = require("../database");
const { DEMO_EMAILS } = require("../seeders/people");
const seedDemo = require("../seeders/seedDemo");
const OperatorInviteService = require("../services/access/OperatorInviteService");
const PasswordResetService = require("../services/access/PasswordResetService");
const BackupService = require("../services/backup/BackupService");
const RestoreService = require("../services/backup/RestoreService");

const contents = ({ rows, photos }) => `${countOf(rows, "row")} and ${countOf(photos, "photo")}`;
const warning = ({ missingPhotos }) =>
  missingPhotos > 0
    ? `\nWarning: the backup lacks files of ${countOf(missingPhotos, "photo")}.`
    : "";

module.exports = {
  async "invite-staff"({ email, development }) {
    await db.upgrade();
    return OperatorInviteService.linkFor(email, development);
  },

  async "reset-password"({ email }) {
    await db.upgrade();
    return PasswordResetService.linkFor(email);
  },

  async demo(input) {
    await db.upgrade();
    const { password, wasThere } = await seedDemo(input);
    return [
      wasThere ? "The demo is as you left it. Sign in as:" : "The demo is filled. Sign in as:",
      ...Object.values(DEMO_EMAILS).map((email) => `  ${email}`),
      `Password: ${password}`,
    ].join("\n");
  },

  async backup({ file, allowMissingPhotos }) {
    const written = await BackupService.write(file, { allowMissingPhotos });
    return `Backed up ${contents(written)} to ${file}${warning(written)}`;
  },

  async restore({ file }) {
    const restored = await RestoreService.fillFrom(file);
    return `Restored ${contents(restored)} from ${file}${warning(restored)}`;
  },
};
