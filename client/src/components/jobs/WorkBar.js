// A job's actions, at the thumb. The camera leads until there is a photo, and then Mark done does.

import { StyleSheet } from "react-native";
import { t } from "handover-rules/language";
import { Button, Row, Text } from "../shared";

export default function WorkBar({ proof, onStart }) {
  const { values, errors, picking, saving, submit } = proof;
  const hasProof = values.photos.length > 0;
  const problem = errors.photos ?? errors.note;
  return (
    <>
      {problem ? (
        <Text role="alert" variant="label" tone="danger">
          {problem}
        </Text>
      ) : null}
      <Row wrap>
        {onStart && (
          <Button
            compact
            variant="grey"
            title={t("Start")}
            onPress={onStart}
            style={styles.button}
          />
        )}
        <Button
          compact
          variant={hasProof ? "grey" : "primary"}
          icon="camera"
          title={t("Photo")}
          label={t("Take after photo")}
          disabled={picking.isFull}
          onPress={picking.takePhoto}
          style={styles.button}
        />
        <Button
          compact
          variant={hasProof ? "primary" : "grey"}
          icon="check"
          title={t("Mark done")}
          loading={saving || picking.preparing > 0}
          onPress={submit}
          style={styles.button}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minHeight: 52 } });
