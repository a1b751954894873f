// The user's messages, newest first. Each opens the case, job or list that it is about.

import { useMembership, useUser } from "../../context/SessionContext";
import { useInbox, useMarkRead } from "./useMessages";
import useOpenTab from "../../hooks/useOpenTab";
import { Button, EmptyState, ErrorNotice, PagedList, Row, Screen, Text } from "../shared";
import MessageCard from "./MessageCard";

const ROLES = {
  owner: {
    detail: "Case",
    list: "Defects",
    hint: "You will hear here when a repair is done or a visit is set.",
  },
  staff: {
    detail: "Case",
    list: "Cases",
    hint: "You will hear here when a defect is lodged or comes back.",
  },
  contractor: {
    detail: "Job",
    list: "Jobs",
    hint: "You will hear here when a job is assigned, returned or chased.",
  },
};

export default function MessagesScreen({ navigation }) {
  const { detail, list, hint } = ROLES[useUser().role];
  const { membership, memberships, select } = useMembership();
  const openTab = useOpenTab();
  const inbox = useInbox();
  const markOne = useMarkRead();
  const markAll = useMarkRead();
  const unread = inbox.data?.unread;

  function open({ id, kind, readAt, defectId, developmentId }) {
    if (!readAt) markOne.mutate([id]);
    if (defectId) return navigation.navigate(detail, { id: defectId });

    const about = [membership, ...memberships].find(
      (each) => each?.developmentId === developmentId,
    );
    if (about) select(about.id);
    return openTab(kind === "booking" ? "Appointments" : list);
  }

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
                <Text variant="strong">{`${unread} unread`}</Text>
                <Button
                  compact
                  variant="text"
                  title="Mark all as read"
                  loading={markAll.isPending}
                  onPress={markAll.mutate}
                />
              </Row>
              <ErrorNotice error={markAll.error} />
            </>
          )
        }
        empty={<EmptyState icon="bell" title="No messages yet" hint={hint} />}
      />
    </Screen>
  );
}
