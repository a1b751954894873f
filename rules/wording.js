// Small pieces of English that both sides print.

const NUMBERS = new Intl.NumberFormat("en-SG");

/** `countOf(1, "day")` is "1 day"; `countOf(1200, "day")` is "1,200 days". */
function countOf(count, singular, plural = `${singular}s`) {
  return `${NUMBERS.format(count)} ${count === 1 ? singular : plural}`;
}

module.exports = { countOf };
