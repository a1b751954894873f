// Above the list of a contractor who is not alone: their own jobs or everyone's, selecting
// several, and for a main contractor the way to its firms.

import { useNavigation } from "@react-navigation/native";
import { t } from "handover-rules/language";
import { Card, FilterPills, ListRow, Pill, Row } from "../shared";
import useWorkload from "./useWorkload";

const figure = (count) => count.toLocaleString("en-SG");

function FirmsRow() {
  const navigation = useNavigation();
  const { data } = useWorkload();
  const total = (name) => figure(data.reduce((sum, firm) => sum + firm[name], 0));
  return (
    <Card flush>
      <ListRow
        icon="briefcase"
        title={t("Your firms")}
        detail={
          data &&
          t("{open} to do, {overdue} overdue", { open: total("open"), overdue: total("overdue") })
        }
        onPress={() => navigation.navigate("Workload")}
      />
    </Card>
  );
}

export default function WhoseJobs({ crew, mine, onChange, selection }) {
  if (crew.isAlone) return null;
  const options = [
    { value: false, label: t("Firm's jobs") },
    { value: true, label: t("My jobs") },
  ];
  return (
    <>
      {crew.isMain && <FirmsRow />}
      <Row wrap between>
        <FilterPills
          wrap
          label={t("Whose jobs")}
          options={options}
          value={mine}
          onChange={onChange}
        />
        {(selection.active || selection.listed.length > 0) && (
          <Pill
            label={t("Select")}
            selected={selection.active}
            onPress={selection.active ? selection.end : selection.selectNone}
          />
        )}
      </Row>
    </>
  );
}
