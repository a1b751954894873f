// Copies the listed fields and no others, so that a new column is private until it is named.

module.exports = function pick(source, fields) {
  const picked = {};
  for (const field of fields) picked[field] = source[field];
  return picked;
};
