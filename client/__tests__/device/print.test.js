import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { printPdf } from "../../src/services/device/print";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

printToFileAsync.mockImplementation(async ({ html, base64 }) => ({
  uri: "file:///outside-the-app/1f0c.pdf",
  base64: base64 ? btoa(`PDF of ${html}`) : null,
}));

test("a page is printed on A4 and shared as a named PDF, also the second time", async () => {
  await printPdf({ html: "last week's", filename: "sign-off.pdf" });
  await printPdf({ html: "today's", filename: "sign-off.pdf" });

  expect(printToFileAsync.mock.lastCall).toMatchObject([{ width: 595, height: 842 }]);
  const [uri, options] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/\/cache\/sign-off\.pdf$/);
  expect(await new File(uri).text()).toBe("PDF of today's");
  expect(options).toEqual({ mimeType: "application/pdf", UTI: "com.adobe.pdf" });
});

test("a page that cannot be printed shares nothing", async () => {
  shareAsync.mockClear();
  printToFileAsync.mockRejectedValueOnce(new Error("The PDF could not be written"));
  await expect(printPdf({ html: "", filename: "sign-off.pdf" })).rejects.toThrow("written");
  expect(shareAsync).not.toHaveBeenCalled();
});

test("a printer that never answers is given up on", async () => {
  jest.useFakeTimers();
  printToFileAsync.mockReturnValueOnce(new Promise(() => {}));
  const outcome = printPdf({ html: "", filename: "sign-off.pdf" }).catch(({ message }) => message);
  await jest.runOnlyPendingTimersAsync();
  jest.useRealTimers();
  expect(await outcome).toMatch("The PDF could not be made");
});
