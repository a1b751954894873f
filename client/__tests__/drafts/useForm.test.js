import AsyncStorage from "@react-native-async-storage/async-storage";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook } from "@testing-library/react-native";
import useForm from "../../src/hooks/useForm";
import DraftStore from "../../src/services/offline/DraftStore";

const mockAccount = {};
jest.mock("../../src/context/AccountDataContext", () => ({ useAccountData: () => mockAccount }));

/** Mounts a form as a fresh start of the app would, on what is stored. */
async function openForm(initialProps) {
  mockAccount.drafts = new DraftStore("me");
  await mockAccount.drafts.load();
  const client = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
  const wrapper = (props) => <QueryClientProvider client={client} {...props} />;
  return renderHook(useForm, { initialProps, wrapper });
}

beforeEach(() => AsyncStorage.clear());

const draft = { name: "settings" };

test("two submits in one instant save once", async () => {
  const [save, onSaved] = [jest.fn(async () => "reply"), jest.fn()];
  const { result } = await openForm({ initial: { name: "Saga" }, save, onSaved });
  await act(() => Promise.all([result.current.submit(), result.current.submit()]));
  expect(save).toHaveBeenCalledTimes(1);
  expect(onSaved.mock.calls).toEqual([["reply", { name: "Saga" }]]);
});

test("a failed save keeps the edits, and the fields that were left alone follow their source", async () => {
  const save = () => Promise.reject(new Error("No."));
  const first = await openForm({ draft, initial: { name: "Saga", days: "14" }, save });
  act(() => first.result.current.edit({ name: "Saga", days: "21" }));
  await act(() => first.result.current.submit());
  expect(first.result.current.restored).toBe(false);
  first.unmount();

  const { result } = await openForm({ draft, initial: { name: "Saga Green", days: "14" } });
  expect(result.current).toMatchObject({
    restored: true,
    values: { name: "Saga Green", days: "21" },
  });
});

test("nothing is stored for an edit that was undone, or for a form with no draft", async () => {
  const { result } = await openForm({ draft, initial: { name: "" } });
  await act(async () => ["S", ""].forEach((name) => result.current.edit({ name })));
  const secret = await openForm({ initial: { password: "" } });
  await act(async () => secret.result.current.edit({ password: "hunter2" }));

  expect(secret.result.current.values.password).toBe("hunter2");
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
