// How PostgreSQL plans our queries, on either kind of database. They are short, and their pages
// are in memory or on solid-state disk, so compiling them never pays and an index nearly always does.

module.exports = ["jit=off", "random_page_cost=1.1"].flatMap((setting) => ["-c", setting]);
