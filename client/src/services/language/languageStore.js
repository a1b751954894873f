// The language that the app is in: the one chosen on this device, or else the device's own. Staff
// have English. A language's file is loaded only when someone is to read it.

import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import {
  addLanguage,
  ENGLISH,
  hasLanguage,
  LANGUAGES,
  takeLanguageFrom,
} from "handover-rules/language";
import { getSession, watchSession } from "../session/sessionStore";

const KEY = "handover.language";

const TABLES = {
  zh: () => import("handover-rules/languages/zh.json"),
  ms: () => import("handover-rules/languages/ms.json"),
  ta: () => import("handover-rules/languages/ta.json"),
  bn: () => import("handover-rules/languages/bn.json"),
};

let wanted = ENGLISH;
const listeners = new Set();

const isStaff = () => getSession().user?.role === "staff";

/** It is English for as long as the wanted one cannot be loaded. */
export const getLanguage = () => (isStaff() || !hasLanguage(wanted) ? ENGLISH : wanted);

export const isWantedLanguage = (language) => language === wanted;

takeLanguageFrom(getLanguage);

export function watchLanguage(listener) {
  listeners.add(listener);
  const unwatchSession = watchSession(listener);
  return () => {
    listeners.delete(listener);
    unwatchSession();
  };
}

async function load(language) {
  if (hasLanguage(language)) return;
  const [{ translatorOf }, table] = await Promise.all([
    import("handover-rules/translator"),
    TABLES[language](),
  ]);
  addLanguage(language, translatorOf(language, table.default));
}

const publish = () => listeners.forEach((listener) => listener());

const isOurs = (language) => Object.hasOwn(LANGUAGES, language);

/** Call it once the session is known. If the file cannot be had, a later call tries again. */
export async function restoreLanguage() {
  const stored = await AsyncStorage.getItem(KEY);
  wanted = [stored, ...getLocales().map((each) => each.languageCode)].find(isOurs) ?? ENGLISH;
  if (!isStaff()) await load(wanted);
  publish();
}

/** Rejects, and changes nothing, if the language's file cannot be had. */
export async function chooseLanguage(language) {
  await load(language);
  await AsyncStorage.setItem(KEY, language);
  wanted = language;
  publish();
}
