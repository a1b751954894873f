// Scheduled work. Each entry is `{ name, schedule, atStart?, run }`, on Singapore's clock.

module.exports = [
  // One job a line.
  require("./historyUpkeep"),
  require("./weeklyReportMail"),
  require("./embeddedUpkeep"),
  require("./embeddedNightlyUpkeep"),
  require("./pruning"),
  require("./contractorDigest"),
  require("./confirmationReminder"),
  require("./clockWarnings"),
  require("./liabilityReminder"),
  require("./noticeMail"),
  require("./unattachedPhotos"),
  require("./unreadPhotos"),
  require("./slotUpkeep"),
  require("./changeLogUpkeep"),
];
