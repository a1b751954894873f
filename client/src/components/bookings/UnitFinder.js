// Opens a unit, where staff book for it, record a walk-in or run its inspection.

import { useNavigation } from "@react-navigation/native";
import { HANDOVER_LABELS } from "handover-rules/bookings";
import { useState } from "react";
import { StyleSheet } from "react-native";
import useUnits from "../../hooks/useUnits";
import { Button, ChoiceDialog, Dialog, QueryState } from "../shared";

const TITLE = "Choose a unit";

function UnitChoices({ developmentId, onDismiss }) {
  const navigation = useNavigation();
  const query = useUnits(developmentId);
  if (!query.data) {
    return (
      <Dialog visible title={TITLE} onDismiss={onDismiss}>
        <QueryState query={query} />
      </Dialog>
    );
  }
  return (
    <ChoiceDialog
      visible
      title={TITLE}
      options={query.data.map(({ id, ref, handoverStatus }) => ({
        value: id,
        label: ref,
        detail: HANDOVER_LABELS[handoverStatus],
      }))}
      onChoose={(unitId) => navigation.navigate("UnitHandover", { unitId })}
      onDismiss={onDismiss}
    />
  );
}

export default function UnitFinder({ developmentId }) {
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Button
        compact
        icon="home"
        title="Book or walk-in"
        onPress={() => setChoosing(true)}
        style={styles.button}
      />
      {choosing && (
        <UnitChoices developmentId={developmentId} onDismiss={() => setChoosing(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
