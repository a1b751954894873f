// The language of each user's mail. It is null until the app has said.

exports.up = (run) => run("ALTER TABLE users ADD language text");
