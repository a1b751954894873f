// What staff read of invite lists, leavers' links and mail, with a real mail server on loopback.

import { screen, userEvent } from "@testing-library/react-native";
import { AxiosError } from "axios";
import MailServer from "../../../server/__tests__/support/mailServer";
import { network, withServer } from "../support/app";
import { press, queryButton, type } from "../support/steps";

const smtp = new MailServer();
beforeAll(() => smtp.start());
const world = withServer(() => ({ SMTP_URL: smtp.url }));
afterAll(() => smtp.stop());

let site;
beforeEach(async () => {
  smtp.replies = {};
  site = await world.newSite();
});

const PASTE = "/setup/invites/new?role=owner&way=list";

test("a list counts joint owners but not members, and a lost reply changes no count", async () => {
  await world.openApp(site.staff, PASTE);
  await type(
    "Invite list",
    "Unit,Purchaser 1,Email 1,Purchaser 2,Email 2,Mobile\n" +
      `#05-34,Tan Mei Ling,${site.owner.email},,,9123 4567\n` +
      "#11-01,Lee Wei,lee@example.com,Ong Hui,ong@example.com,8123 4567",
  );
  await screen.findByText("Has access");

  network.intercept = async (config, send) => {
    const reply = await send(config);
    if (config.url !== "/invites/import") return reply;
    network.intercept = null;
    throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
  };
  await press("Create 2 invites");
  await screen.findByText("Connection needed");
  await press(/^(Create 2 invites|Save names and phones)$/);
  expect(await screen.findByText(/^2 invites created.*1 already invited/)).toBeOnTheScreen();
});

test("a list of people who all have access can still give their phones", async () => {
  await world.openApp(site.staff, PASTE);
  await type("Invite list", `Unit,Email,Phone\n#05-34,${site.owner.email},3120 2400`);
  await press("Save names and phones");
  await screen.findByText(/^List saved/);

  const { id } = await site.lodge({ status: "assigned", locationNote: "Crack 3120 2400" });
  expect((await site.contractor.get(`/jobs/${id}`)).job.locationNote).not.toContain("3120");
});

test("ending a colleague's access shows which invites need a new link", async () => {
  smtp.replies.to = (address) => address === "kept@example.com" && "550 5.1.1 No such user";
  const leaver = await site.addPerson("staff", { displayName: "Leaver Lim" });
  const { developmentId } = site;
  await leaver.post("/invites", { developmentId, role: "contractor", email: "kept@example.com" });

  await world.openApp(site.staff, "/setup/people");
  await press(/^Leaver Lim/);
  await press("End access");
  await screen.findByText(/link that they were shown stops working/);
  await userEvent.press(screen.getAllByRole("button", { name: "End access" })[0]);
  await screen.findByText("1 invite needs a new link");
  await press("Show which");
  await press(/^kept@example.com/);
  await press("Get link");
  await screen.findByLabelText("Invite link");
  await press("Done");
  await screen.findByText("Nothing matches");
});

test("staff whose access has ended are not offered a new development", async () => {
  const { memberships } = await site.staff.get("/memberships", {
    developmentId: site.developmentId,
  });
  await site.staff.delete(`/memberships/${memberships.find((m) => m.userId === site.staff.id).id}`);
  await world.openApp(site.staff);
  await screen.findByText("Your access has ended");
  expect(queryButton(/Create/)).toBeNull();
});

test("a spent quota is named as the cause, and one press sends all that was held up", async () => {
  smtp.replies.to = () => "550 5.4.5 Daily sending quota exceeded";
  const list = "Name,Email\nAh Hock,hock@example.com\nSiti,siti@example.com";
  await site.staff.post(
    `/invites/import?developmentId=${site.developmentId}&role=contractor`,
    list,
  );
  await world.openApp(site.staff, "/setup/invites");
  await screen.findByText("2 invite emails not sent");
  await screen.findByText(/sending limit has been reached/);

  smtp.replies = {};
  await press("Retry all now");
  await press(/^Siti/);
  await screen.findByText(/It has been emailed/);
  expect(smtp.inbox.map(({ to }) => to)).toContain("siti@example.com");
});
