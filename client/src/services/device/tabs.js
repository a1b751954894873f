// Taking turns with other copies of the app. A phone runs one copy, so a lock is only a queue.

export { default as withLock } from "./localLock";

export const joinOtherTabs = () => ({ tell() {}, leave() {} });
