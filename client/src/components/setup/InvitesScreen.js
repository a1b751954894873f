// A development's invites, each with its state.

import { useState } from "react";
import { StyleSheet } from "react-native";
import { useInvites } from "./useSetup";
import { matching } from "../../utils/matching";
import { joinDetails } from "../../utils/words";
import {
  Button,
  Chip,
  EmptyState,
  ExportButton,
  FilterPills,
  PagedList,
  Row,
  Screen,
  SearchField,
  Text,
} from "../shared";
import inDevelopment from "./inDevelopment";
import InviteModal from "./InviteModal";
import { INVITE_STATES, wasNotDelivered } from "./inviteWords";
import NoMatches from "./NoMatches";
import RowCard from "./RowCard";
import { placeOfPerson } from "./setupWords";

const FILTERS = [
  { value: "all", label: "All", test: () => true },
  ...Object.entries(INVITE_STATES).map(([value, { label }]) => ({
    value,
    label,
    test: ({ state }) => state === value,
  })),
  { value: "undelivered", label: "Email failed", test: wasNotDelivered },
];

const textOf = (invite) => joinDetails(invite.name, invite.email, placeOfPerson(invite));

function InvitesScreen({ site: { developmentId, timezone }, navigation }) {
  const query = useInvites(developmentId);
  const [search, setSearch] = useState("");
  const [filter, setFilter] = useState("all");
  const [opened, setOpened] = useState(null);
  const { invites = [], mailEnabled } = query.data ?? {};
  const found = matching(invites, search, textOf);
  const filters = FILTERS.map((each) => ({ ...each, count: found.filter(each.test).length }));

  const header = invites.length > 0 && (
    <>
      <SearchField label="Search invites" value={search} onChangeText={setSearch} />
      <FilterPills
        label="State"
        options={filters.filter(({ value, count }) => count > 0 || value === filter)}
        value={filter}
        onChange={setFilter}
      />
      {!mailEnabled && invites.some(({ state }) => state === "waiting") && (
        <Text variant="small" tone="muted">
          This server sends no email. Open an invite to share its link, or export all waiting links
          for a mail merge.
        </Text>
      )}
    </>
  );

  return (
    <Screen
      scroll={false}
      footer={
        <Row wrap>
          {invites.some(({ state }) => state === "waiting") && (
            <ExportButton
              title="Export links"
              path="/exports/invites.csv"
              params={{ developmentId }}
              filename="invites.csv"
              style={styles.action}
            />
          )}
          <Button
            icon="plus"
            title="Invite"
            onPress={() => navigation.navigate("NewInvite")}
            style={styles.action}
          />
        </Row>
      }
    >
      <PagedList
        query={query}
        items={found.filter(FILTERS.find(({ value }) => value === filter).test)}
        renderItem={({ item }) => (
          <RowCard
            title={item.name ?? item.email}
            detail={[placeOfPerson(item), item.name && item.email].filter(Boolean).join("\n")}
            right={
              <Chip
                {...(wasNotDelivered(item)
                  ? { label: "Email failed", tone: "danger" }
                  : INVITE_STATES[item.state])}
              />
            }
            chevron={false}
            onPress={() => setOpened(item)}
          />
        )}
        header={header}
        empty={
          invites.length > 0 ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon="mail"
              title="No invites yet"
              hint="Nobody can sign up. Each person needs an invite from you."
            />
          )
        }
      />
      {opened && (
        <InviteModal invite={opened} timezone={timezone} onDismiss={() => setOpened(null)} />
      )}
    </Screen>
  );
}

export default inDevelopment(InvitesScreen);

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
