// A development's firms, each main contractor followed by those that work under it.

import { countOf } from "handover-rules/wording";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import useFirms from "../../hooks/useFirms";
import { spacing } from "../../services/styles/tokens";
import { matching } from "../../utils/matching";
import { joinDetails } from "../../utils/words";
import { Button, EmptyState, PagedList, Screen, SearchField, Text } from "../shared";
import FirmModal from "./FirmModal";
import inDevelopment from "./inDevelopment";
import NoMatches from "./NoMatches";
import RowCard from "./RowCard";

const SEARCH_FROM = 9;

const namesIn = ({ workers }) => workers.map(({ displayName }) => displayName).join(", ");
const under = (firms, id) => firms.filter(({ parentId }) => parentId === id);
const inOrder = (firms) => under(firms, null).flatMap((firm) => [firm, ...under(firms, firm.id)]);

function detailOf(firm, firms) {
  const led = under(firms, firm.id).length;
  const parent = firms.find(({ id }) => id === firm.parentId);
  const people = firm.named ? namesIn(firm) : "Works alone";
  return joinDetails(
    led > 0 && `Main contractor of ${countOf(led, "firm")}`,
    parent && `Under ${parent.name}`,
    firm.workers.length > 0 ? people : "No workers left",
  );
}

function FirmsScreen({ site, navigation }) {
  const query = useFirms(site.developmentId);
  const firms = query.data ?? [];
  const [search, setSearch] = useState("");
  const [openedId, setOpenedId] = useState(null);
  const opened = firms.find(({ id }) => id === openedId);

  function invite(company) {
    setOpenedId(null);
    navigation.navigate("NewInvite", { role: "contractor", way: "one", company });
  }

  return (
    <Screen
      scroll={false}
      footer={<Button icon="plus" title="Invite a contractor" onPress={() => invite()} />}
    >
      <PagedList
        query={query}
        items={matching(inOrder(firms), search, (firm) => `${firm.name} ${namesIn(firm)}`)}
        renderItem={({ item }) => (
          <View style={item.parentId && styles.under}>
            <RowCard
              title={item.name}
              detail={detailOf(item, firms)}
              onPress={() => setOpenedId(item.id)}
            />
          </View>
        )}
        header={
          <>
            <Text tone="muted">
              Contractors who are invited with the same company name are one firm, and share its
              jobs.
            </Text>
            {(firms.length >= SEARCH_FROM || search !== "") && (
              <SearchField
                label="Search firms and workers"
                value={search}
                onChangeText={setSearch}
              />
            )}
          </>
        }
        empty={
          search ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon="briefcase"
              title="No firms yet"
              hint="A firm appears here when its first worker accepts an invite."
            />
          )
        }
      />
      {opened && (
        <FirmModal
          firm={opened}
          firms={firms}
          onInvite={invite}
          onDismiss={() => setOpenedId(null)}
        />
      )}
    </Screen>
  );
}

export default inDevelopment(FirmsScreen);

const styles = StyleSheet.create({ under: { marginLeft: spacing.xl } });
