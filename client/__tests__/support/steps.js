// What tests do on any screen.

import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { addDays, SINGAPORE, todayIn } from "handover-rules/dates";

export const inDays = (days) => addDays(todayIn(SINGAPORE), days);

export const findButton = (name) => screen.findByRole("button", { name });

export const queryButton = (name) => screen.queryByRole("button", { name });

export const press = async (name, role = "button") =>
  userEvent.press(await screen.findByRole(role, { name }));

export const type = async (label, text) =>
  userEvent.paste(await screen.findByLabelText(label), text);

export const reread = async (site, { id }) => (await site.staff.get(`/defects/${id}`)).defect;

export const reaches = (site, defect, fields) =>
  waitFor(async () => expect(await reread(site, defect)).toMatchObject(fields), { interval: 200 });
