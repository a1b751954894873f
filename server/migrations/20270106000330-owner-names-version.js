// Changes whenever a development's owner_names do, so that a process can tell if its copy is stale.

exports.up = (run) => run("ALTER TABLE developments ADD owner_names_version uuid");
