// The plan of a bulk action that takes several requests, kept until it is finished or given up.
// It is a file, because 100,000 ids would crowd the outbox out of AsyncStorage.

import { openFolder } from "../device/files";

const VERSION = 1;

const folder = openFolder("bulk-plans");

const nameOf = (accountId, developmentId) => `${accountId}.${developmentId}.json`;

/** Gives null when there is none. */
export async function readBulkPlan(accountId, developmentId) {
  const record = JSON.parse((await folder.readText(nameOf(accountId, developmentId))) ?? null);
  return record?.v === VERSION ? record.plan : null;
}

export const writeBulkPlan = (accountId, developmentId, plan) =>
  folder.writeText(nameOf(accountId, developmentId), JSON.stringify({ v: VERSION, plan }));

export const removeBulkPlan = (accountId, developmentId) =>
  folder.remove(nameOf(accountId, developmentId));

export const clearBulkPlans = () => folder.clear();
