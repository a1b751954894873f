// Second invites, reset links, and waiting one's turn to sign in.

import { screen, waitFor } from "@testing-library/react-native";
import { AxiosError } from "axios";
import { Share } from "react-native";
import { getSession } from "../../src/services/session/sessionStore";
import { network, restartApp, withServer } from "../support/app";
import { findButton, press, type } from "../support/steps";

const world = withServer();
let site, second;

beforeAll(async () => {
  site = await world.newSite();
  second = await world.newSite({ name: "Angsana Court" });
});

test("a second invite offers Forgot password, and lands in its own development", async () => {
  const owner = await site.addPerson("owner", { unitId: site.unit.id });
  const { code } = await second.invite("owner", {
    email: owner.email,
    unitId: second.otherUnit.id,
  });
  await world.openApp(owner, `/invite/${code}`);

  await press("Forgot password?");
  expect(await screen.findByLabelText("Email")).toHaveDisplayValue(owner.email);
  await press("Back to your invite");
  await type("Password", owner.password);
  await press("Accept invite");

  await screen.findByRole("tab", { name: "Home" });
  const { user, membershipId } = getSession();
  expect(user.memberships.find(({ id }) => id === membershipId).unitId).toBe(second.otherUnit.id);
  expect(await screen.findAllByText(new RegExp(second.otherUnit.ref))).not.toHaveLength(0);
});

test("staff make a reset link, which works once and then says so before anything is typed", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  await world.openApp(site.staff, "/setup/people");
  await press(/^Ravi Kumar/);
  await press("Reset password");
  await press("Make link");
  await press("Share link");
  const [path] = share.mock.lastCall[0].message.match(/\/reset\/\w+$/);
  await press("Done");
  await press(/^Ravi Kumar/);
  await screen.findByText(/^Priya Nair last made a reset link/);

  await restartApp(path);
  await screen.findByText(site.contractor.email);
  await type("New password", "chosen at the office");
  await press("Save password");
  await press(/^Messages/, "tab");
  await press(/made a link that resets your password/);
  await findButton(/Change password/);

  await restartApp(path);
  await findButton("Ask for a new link");
  expect(screen.queryByLabelText("New password")).toBeNull();
});

test("someone who is told to wait reads why, and is let in without pressing again", async () => {
  let isCrowded = true;
  network.intercept = async (config, send) => {
    if (!isCrowded || config.url !== "/auth/sign-in") return send(config);
    // The server's own reply to a refusal, with what routes/passwordLine.js puts in it.
    const { response } = await send({ ...config, data: "{}" }).catch((error) => error);
    const busy = { ...response, status: 503, data: '{"error":"Busy.","code":"busy"}', config };
    throw new AxiosError("Busy", AxiosError.ERR_BAD_RESPONSE, config, null, busy);
  };
  await world.openApp(null);
  await type("Email", site.owner.email);
  await type("Password", site.owner.password);
  await press("Sign in");

  await screen.findByText("Many people are signing in");
  expect(screen.queryByRole("alert")).toBeNull();
  isCrowded = false;
  await waitFor(() => expect(getSession().user?.id).toBe(site.owner.id));
});
