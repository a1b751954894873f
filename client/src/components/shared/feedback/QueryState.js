// Shows a query's data, or says why there is none. The last copy is shown while the server is
// out of reach, but not once the server has said that it is no longer the user's to see.

import { msg, t } from "handover-rules/language";
import EmptyState from "./EmptyState";
import Loading from "./Loading";

const REFUSALS = {
  403: { icon: "lock", title: msg("Not allowed") },
  404: { icon: "search", title: msg("Not found") },
};

export const hasShowableData = ({ data, error }) => data !== undefined && !REFUSALS[error?.status];

export default function QueryState({ query, children }) {
  if (hasShowableData(query)) return children(query.data);

  const { error, fetchStatus, refetch } = query;
  const retry = { title: t("Retry"), icon: "refresh-cw", onPress: refetch };
  if (REFUSALS[error?.status]) {
    const { icon, title } = REFUSALS[error.status];
    return <EmptyState icon={icon} title={t(title)} hint={error.message} />;
  }
  if (fetchStatus === "paused" || error?.offline) {
    const hint = error?.message ?? t("This will load when you are back online.");
    return <EmptyState icon="wifi-off" title={t("Connection needed")} hint={hint} action={retry} />;
  }
  if (error) {
    return (
      <EmptyState
        icon="alert-triangle"
        title={t("This did not load")}
        hint={error.message}
        action={retry}
      />
    );
  }
  return <Loading />;
}
