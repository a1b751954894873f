// Brings in this release's public holidays, and keeps 60 days of slots ahead.

const HolidayService = require("../holidays/HolidayService");
const SlotService = require("../bookings/SlotService");

async function run() {
  await HolidayService.syncBundled();
  await SlotService.refreshAll();
}

module.exports = { name: "slotUpkeep", schedule: "5 0 * * *", atStart: true, run };
