// Small pieces of English that both sides print.

/** `countOf(1, "day")` is "1 day"; `countOf(1200, "day")` is "1,200 days". */
function countOf(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString("en-SG")} ${count === 1 ? singular : plural}`;
}

module.exports = { countOf };
