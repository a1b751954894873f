import limitConcurrency from "../../src/services/offline/limitConcurrency";

test("work starts in order, two at a time, and a failure frees its place", async () => {
  const inTurn = limitConcurrency(2);
  const started = [];
  let running = 0;
  let most = 0;
  async function work(number) {
    started.push(number);
    most = Math.max(most, (running += 1));
    await new Promise((resolve) => setTimeout(resolve));
    running -= 1;
    if (number < 3) throw new Error("No signal");
    return number;
  }

  const results = await Promise.allSettled(
    [1, 2, 3, 4, 5].map((number) => inTurn(() => work(number))),
  );

  expect(started).toEqual([1, 2, 3, 4, 5]);
  expect(most).toBe(2);
  expect(results.map(({ value }) => value)).toEqual([undefined, undefined, 3, 4, 5]);
  expect(await inTurn(() => work(6))).toBe(6);
});
