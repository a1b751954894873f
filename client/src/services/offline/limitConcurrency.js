/** Gives a function that runs async work in the order asked, `atOnce` pieces at a time. */
export default function limitConcurrency(atOnce) {
  const line = [];
  let running = 0;
  return async function inTurn(work) {
    if (running < atOnce) running += 1;
    else await new Promise((start) => line.push(start));
    try {
      return await work();
    } finally {
      if (line.length > 0) line.shift()();
      else running -= 1;
    }
  };
}
