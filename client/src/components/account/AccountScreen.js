// The user's own details, their ways of signing in, and sign-out.

import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "handover-rules/language";
import { useUser } from "../../context/SessionContext";
import { colors } from "../../services/styles/tokens";
import { joinDetails, ROLE_LABELS } from "../../utils/words";
import LanguageSwitch from "../language/LanguageSwitch";
import UnsentRow from "../outbox/UnsentRow";
import UnitPeopleRow from "../privacy/UnitPeopleRow";
import { Card, Divider, IconTile, ListRow, Row, Screen, Text } from "../shared";
import DetailsModal from "./DetailsModal";
import MailNoticesCard from "./MailNoticesCard";
import PasskeysCard from "./PasskeysCard";
import PasswordModal from "./PasswordModal";
import EndSessionButton from "./EndSessionButton";

/** A firm of one goes by its worker's name, which is on the screen already. */
const firmsOf = ({ memberships, displayName }) =>
  new Set(memberships.map(({ firmName }) => firmName !== displayName && firmName));

export default function AccountScreen() {
  const user = useUser();
  const [editing, setEditing] = useState(null);
  const close = () => setEditing(null);
  const units = user.memberships.filter(({ unitId }) => unitId);
  return (
    <Screen>
      <Card>
        <Row gap="md">
          <IconTile round icon="user" size={56} ground={colors.primary[100]} />
          <View style={styles.identity}>
            <Text variant="heading">{user.displayName}</Text>
            <Text variant="small" tone="muted">
              {user.email}
            </Text>
            <Text variant="small" tone="muted">
              {joinDetails(t(ROLE_LABELS[user.role]), ...firmsOf(user))}
            </Text>
          </View>
        </Row>
      </Card>
      <Card flush>
        <ListRow
          icon="edit-2"
          title={t("Name and phone")}
          detail={user.phone ?? t("No phone number")}
          onPress={() => setEditing("details")}
        />
        <Divider />
        <ListRow
          icon="lock"
          title={user.hasPassword ? t("Change password") : t("Set a password")}
          onPress={() => setEditing("password")}
        />
      </Card>
      {units.length > 0 && (
        <Card flush>
          {units.map(({ unitId, unitRef }) => (
            <UnitPeopleRow
              key={unitId}
              unitId={unitId}
              unitRef={units.length > 1 ? unitRef : undefined}
            />
          ))}
        </Card>
      )}
      <LanguageSwitch />
      <MailNoticesCard user={user} />
      <PasskeysCard />
      <UnsentRow />
      <EndSessionButton />
      {editing === "details" && <DetailsModal user={user} onClose={close} />}
      {editing === "password" && <PasswordModal user={user} onClose={close} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { flex: 1 },
});
