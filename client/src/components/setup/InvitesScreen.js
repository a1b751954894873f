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
import { LostLinksNotice, UnsentMailNotice } from "./InviteNotices";
import { chipOf, INVITE_STATES, TROUBLES } from "./inviteWords";
import NoMatches from "./NoMatches";
import RowCard from "./RowCard";
import { placeOfPerson } from "./setupWords";

const FILTERS = [
  { value: "all", label: "All", test: () => true },
  ...Object.entries(TROUBLES).map(([value, { label, test }]) => ({ value, label, test })),
  ...Object.entries(INVITE_STATES).map(([value, { label }]) => ({
    value,
    label,
    test: ({ state }) => state === value,
  })),
];

const textOf = (invite) => joinDetails(invite.name, invite.email, placeOfPerson(invite));

function InvitesScreen({ site, navigation, route }) {
  const { developmentId } = site;
  const query = useInvites(developmentId);
  const [search, setSearch] = useState("");
  const { value: filter, test } =
    FILTERS.find(({ value }) => value === route.params?.show) ?? FILTERS[0];
  const [opened, setOpened] = useState(null);
  const { invites = [], mailEnabled } = query.data ?? {};
  const found = matching(invites, search, textOf);
  const filters = FILTERS.map((each) => ({ ...each, count: found.filter(each.test).length }));

  const header = invites.length > 0 && (
    <>
      <LostLinksNotice developmentId={developmentId} />
      <UnsentMailNotice developmentId={developmentId} />
      <SearchField label="Search invites" value={search} onChangeText={setSearch} />
      <FilterPills
        label="State"
        options={filters.filter(({ value, count }) => count > 0 || value === filter)}
        value={filter}
        onChange={(show) => navigation.setParams({ show })}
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
        items={found.filter(test)}
        renderItem={({ item }) => (
          <RowCard
            title={item.name ?? item.email}
            detail={[placeOfPerson(item), item.name && item.email].filter(Boolean).join("\n")}
            right={<Chip {...chipOf(item)} />}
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
      {opened && <InviteModal invite={opened} site={site} onDismiss={() => setOpened(null)} />}
    </Screen>
  );
}

export default inDevelopment(InvitesScreen);

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
