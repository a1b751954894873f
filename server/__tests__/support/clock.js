// Sets the server's clock, and leaves its timers running.

const TIMERS = ["Timeout", "Interval", "Immediate"].flatMap((t) => [`set${t}`, `clear${t}`]);
const doNotFake = [...TIMERS, "nextTick", "queueMicrotask", "performance", "hrtime"];

/** It holds until `jest.useRealTimers()`. */
const setClock = (now) => jest.useFakeTimers({ now: new Date(now), doNotFake });

module.exports = { setClock };
