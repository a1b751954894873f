// Opens the weekly report.

import { useNavigation } from "@react-navigation/native";
import { Button } from "../shared";

export default function WeeklyReportButton() {
  const navigation = useNavigation();
  return (
    <Button
      compact
      variant="grey"
      icon="file-text"
      title="Weekly report"
      onPress={() => navigation.navigate("WeeklyReport")}
    />
  );
}
