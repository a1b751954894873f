import {
  isOnline,
  noteFailure,
  noteServerAnswered,
  watchConnection,
} from "../../src/services/offline/connection";
import { netInfo, setOnline } from "../support/device";

test("the connection is probed at our own health route, and nowhere else", async () => {
  const configure = jest.spyOn(netInfo, "configure");
  watchConnection();

  const [{ reachabilityUrl, reachabilityTest }] = configure.mock.lastCall;
  expect(reachabilityUrl).toBe("http://localhost/api/v1/health");
  const headers = new Map([["handover-api", "1"]]);
  expect([
    await reachabilityTest({ status: 200, headers }),
    await reachabilityTest({ status: 503, headers }),
    await reachabilityTest({ status: 200, headers: new Map() }),
  ]).toEqual([true, false, false]);
});

test("an answer from the server outranks the system, and silence has the system look again", () => {
  const refresh = jest.spyOn(netInfo, "refresh");
  watchConnection();
  setOnline(false);
  noteFailure({ offline: true });
  expect([isOnline(), refresh.mock.calls.length]).toEqual([false, 0]);

  noteServerAnswered();
  noteFailure({ status: 500 });
  noteFailure({ offline: true });
  expect([isOnline(), refresh.mock.calls.length]).toEqual([true, 1]);
});
