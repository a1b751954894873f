// Just the defects or jobs that one message is about. Staff get theirs in the queue, to act on.

import { useCallback } from "react";
import { t } from "handover-rules/language";
import { useUser } from "../../context/SessionContext";
import DefectCard from "../defects/DefectCard";
import JobCard from "../jobs/JobCard";
import { EmptyState, PagedList, Screen, Text } from "../shared";
import { useInbox, useMessageCases } from "./useMessages";

export default function MessageCasesScreen({ route: { params }, navigation }) {
  const isContractor = useUser().role === "contractor";
  const message = useInbox().data?.messages.find(({ id }) => id === params.id);
  const { query, rows } = useMessageCases(params.id, isContractor);
  const open = useCallback(
    (id) => navigation.navigate(isContractor ? "Job" : "Case", { id }),
    [navigation, isContractor],
  );

  return (
    <Screen scroll={false}>
      <PagedList
        query={query}
        items={rows}
        header={message && <Text variant="strong">{message.text}</Text>}
        renderItem={({ item }) =>
          isContractor ? (
            <JobCard job={item} onOpen={open} />
          ) : (
            <DefectCard defect={item} onOpen={open} />
          )
        }
        empty={
          <EmptyState
            icon="bell"
            title={t("Nothing is left here")}
            hint={t("What this message was about is no longer yours.")}
            action={{ title: t("Go back"), onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}
