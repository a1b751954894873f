import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { shareText } from "../../src/services/device/share";
import { shareLink } from "../../src/services/device/shareLink";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

test("an export is shared as a CSV file with its bytes unchanged, also the second time", async () => {
  const bytes = new TextEncoder().encode("\ufeffunit,date,time\r\n");
  await shareText({ filename: "schedule.csv", text: "an earlier and longer export" });
  await shareText({ filename: "schedule.csv", text: bytes });

  const [uri, options] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/^file:.*\/cache\/schedule\.csv$/);
  expect([...new File(uri).bytesSync()]).toEqual([...bytes]);
  expect(options).toEqual({ mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
});

test("a link is shared as a message, since Android ignores a url", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: Share.sharedAction });
  expect(await shareLink("https://handover.example.com/invite/abc")).toBe("shared");
  expect(share).toHaveBeenCalledWith({ message: "https://handover.example.com/invite/abc" });
});

test("a share sheet that is still open refuses the next, and a later one works", async () => {
  const share = () => shareText({ filename: "schedule.csv", text: "unit" });
  shareAsync.mockReturnValueOnce(new Promise(() => {}));
  share();
  shareAsync.mockRejectedValueOnce(new Error("Another share request is being processed now."));
  await expect(share()).rejects.toThrow("Another share request");
  await expect(share()).resolves.toBeUndefined();
});
