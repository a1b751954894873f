// The user's messages, newest first. Each opens the case, job or list that it is about.

import { useEffect, useEffectEvent } from "react";
import { msg, t } from "handover-rules/language";
import { useMembership, useUser } from "../../context/SessionContext";
import { useInbox, useMarkRead } from "./useMessages";
import useOpenTab from "../../hooks/useOpenTab";
import { Button, EmptyState, ErrorNotice, PagedList, Row, Screen, Text } from "../shared";
import MessageCard from "./MessageCard";

/** `afresh` gives the params that open the list with no search or filter left from before. */
const ROLES = {
  owner: {
    detail: "Case",
    list: "Defects",
    afresh: () => ({ view: "all" }),
    hint: msg("You will hear here when a repair is done or a visit is set."),
  },
  staff: {
    detail: "Case",
    list: "Cases",
    afresh: () => ({}),
    hint: "You will hear here when a defect is lodged or comes back.",
  },
  contractor: {
    detail: "Job",
    list: "Jobs",
    afresh: () => ({ opened: String(Date.now()) }),
    hint: msg("You will hear here when a job is assigned, returned or chased."),
  },
};

const isToJudge = ({ kind, settled }) => ["done", "reminder"].includes(kind) && !settled;

export default function MessagesScreen({ navigation, route }) {
  const { role } = useUser();
  const { detail, list, afresh, hint } = ROLES[role];
  const { membership, memberships, select } = useMembership();
  const openTab = useOpenTab();
  const inbox = useInbox();
  const markOne = useMarkRead();
  const markAll = useMarkRead();
  const unread = inbox.data?.unread;

  function open(message) {
    const { id, kind, readAt, defectId, developmentId, unitId, hasCases } = message;
    if (!readAt) markOne.mutate([id]);
    const about = [membership, ...memberships].find(
      (each) => each?.developmentId === developmentId && (!unitId || each.unitId === unitId),
    );
    if (about) select(about.id);

    if (["visitOffered", "unitAccess"].includes(kind)) return openTab("Home");
    if (defectId) return navigation.navigate(detail, { id: defectId });
    if (kind === "resetLink") return openTab("Account");
    if (kind === "liability") return openTab("Home");
    if (kind === "booking") return openTab("Appointments");
    if (role === "owner" && isToJudge(message)) return navigation.navigate("ToConfirm");
    if (!hasCases) return openTab(list, afresh());
    return role === "staff"
      ? openTab(list, { messageId: id })
      : navigation.navigate("MessageCases", { id });
  }

  // A link in a mail names the message to open.
  const linked = inbox.data?.messages.find(({ id }) => id === route.params?.open);
  const followLink = useEffectEvent(() => {
    navigation.setParams({ open: undefined });
    open(linked);
  });
  useEffect(() => {
    if (linked) followLink();
  }, [linked]);

  return (
    <Screen scroll={false}>
      <PagedList
        query={inbox}
        items={inbox.data?.messages ?? []}
        renderItem={({ item }) => <MessageCard message={item} onPress={() => open(item)} />}
        header={
          unread > 0 && (
            <>
              <Row between wrap>
                <Text variant="strong">{t("{count} unread", { count: unread })}</Text>
                <Button
                  compact
                  variant="text"
                  title={t("Mark all as read")}
                  loading={markAll.isPending}
                  onPress={markAll.mutate}
                />
              </Row>
              <ErrorNotice error={markAll.error} />
            </>
          )
        }
        empty={<EmptyState icon="bell" title={t("No messages yet")} hint={t(hint)} />}
      />
    </Screen>
  );
}
