// Asks for the weekly summary by mail, or stops it.

import { useUser } from "../../context/SessionContext";
import { Card, Checkbox, ErrorNotice, QueryState, Text } from "../shared";
import { useWeeklyMail } from "./useWeeklyReport";

export default function WeeklyMailCard({ developmentId }) {
  const { email } = useUser();
  const { query, choice } = useWeeklyMail(developmentId);
  return (
    <Card>
      <QueryState query={query}>
        {({ wanted, available }) => (
          <>
            <Checkbox
              label="Email me a summary every Monday"
              checked={wanted}
              disabled={choice.isPending || (!available && !wanted)}
              onChange={choice.mutate}
            />
            <Text variant="small" tone="muted">
              {available
                ? `It covers Monday to Sunday, and goes to ${email} at 8 am.`
                : "This server has no mail set up. Ask whoever runs it."}
            </Text>
            <ErrorNotice error={choice.error} />
          </>
        )}
      </QueryState>
    </Card>
  );
}
