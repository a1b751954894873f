// The cases that cannot move until staff act, by what each needs.

import { STAFF_TASKS } from "handover-rules/staffTasks";
import { Fragment } from "react";
import useOpenTab from "../../hooks/useOpenTab";
import { Card, Divider, ListRow, Text } from "../shared";

const WORDS = {
  toAssign: { title: "To assign", detail: "No contractor yet" },
  cantDo: { title: "Can't do", detail: "A contractor is held up" },
  toConfirm: { title: "To confirm", detail: "Common property repairs" },
  toAnswer: { title: "To answer", detail: "Questions for staff" },
  disputed: { title: "Disputed", detail: "Reopen or uphold" },
};

const SHOWN_ONLY_IF_ANY = ["toAnswer", "disputed"];

export default function StaffTasksCard({ tasks, style }) {
  const openTab = useOpenTab();
  return (
    <Card flush title="Waiting for staff" style={style}>
      {Object.entries(STAFF_TASKS).map(([name, filters]) => {
        if (!tasks[name] && SHOWN_ONLY_IF_ANY.includes(name)) return null;
        const figure = tasks[name].toLocaleString("en-SG");
        return (
          <Fragment key={name}>
            <Divider />
            <ListRow
              {...WORDS[name]}
              right={
                <Text variant="strong" tone={tasks[name] > 0 ? "plain" : "muted"}>
                  {figure}
                </Text>
              }
              onPress={() => openTab("Cases", filters)}
            />
          </Fragment>
        );
      })}
    </Card>
  );
}
