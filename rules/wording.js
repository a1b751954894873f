// Small pieces of English that both sides print.

const NUMBERS = new Intl.NumberFormat("en-SG");

const formatCount = (count) => NUMBERS.format(count);

/** `countOf(1, "day")` is "1 day"; `countOf(1200, "day")` is "1,200 days". */
function countOf(count, singular, plural = `${singular}s`) {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}

module.exports = { formatCount, countOf };
