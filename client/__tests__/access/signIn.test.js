import { screen, userEvent } from "@testing-library/react-native";
import { goOffline, restartApp, withServer } from "../support/app";
import { secureStore } from "../support/device";

const world = withServer();
let site;

beforeAll(async () => {
  site = await world.newSite();
});

const press = async (name) => userEvent.press(await screen.findByRole("button", { name }));

async function typeCredential(email, password) {
  await userEvent.paste(screen.getByLabelText("Email"), email);
  await userEvent.paste(screen.getByLabelText("Password"), password);
  await press("Sign in");
}

test("a wrong password is refused and the typed email stays", async () => {
  await world.openApp(null);
  await typeCredential(site.owner.email, "not the password");

  expect(await screen.findByText(/email or password/i)).toBeOnTheScreen();
  expect(screen.getByLabelText("Email")).toHaveDisplayValue(site.owner.email);
});

test("the refresh token is kept in the keychain, and the app opens offline after a restart", async () => {
  await world.openApp(null);
  await typeCredential(site.owner.email, site.owner.password);
  await screen.findByRole("tab", { name: "Account" });
  expect(secureStore.keychain.size).toBe(1);

  await goOffline();
  await restartApp("/account");
  expect(await screen.findByText(site.owner.email)).toBeOnTheScreen();
});

test("signing out revokes the session and empties the keychain", async () => {
  await world.openApp(site.contractor, "/account");
  const [refreshToken] = secureStore.keychain.values();
  await press("Sign out");

  await screen.findByRole("button", { name: "Sign in" });
  expect(secureStore.keychain.size).toBe(0);
  await expect(site.staff.post("/auth/refresh", { refreshToken })).rejects.toMatchObject({
    status: 401,
  });
});

test("an invite link opens the app at its invite", async () => {
  const { code } = await site.invite("owner", { unitId: site.otherUnit.id, name: "Lee Wei" });
  await world.openApp(null, `/invite/${code}`);

  expect(await screen.findByText(site.otherUnit.ref)).toBeOnTheScreen();
  await userEvent.paste(screen.getByLabelText("Password"), "a long enough password");
  await press("Accept invite");
  expect(await screen.findByRole("tab", { name: "Account" })).toBeOnTheScreen();
});
