// Everyone who has access to a development.

import { useState } from "react";
import { useMembers } from "./useSetup";
import { matching } from "../../utils/matching";
import { joinDetails } from "../../utils/words";
import { FilterPills, PagedList, Screen, SearchField } from "../shared";
import inDevelopment from "./inDevelopment";
import { LostLinksNotice } from "./InviteNotices";
import NoMatches from "./NoMatches";
import PersonModal from "./PersonModal";
import RowCard from "./RowCard";
import { placeOfPerson, ROLE_OPTIONS } from "./setupWords";

const FILTERS = [{ value: "all", label: "All" }, ...ROLE_OPTIONS];

const textOf = (person) =>
  joinDetails(person.displayName, person.email, person.phone, placeOfPerson(person));

function PeopleScreen({ site, navigation }) {
  const query = useMembers(site.developmentId);
  const [search, setSearch] = useState("");
  const [filter, setFilter] = useState("all");
  const [opened, setOpened] = useState(null);
  const latest = opened && (query.data?.find(({ id }) => id === opened.id) ?? opened);
  const found = matching(query.data ?? [], search, textOf);
  const inFilter = (value) => found.filter(({ role }) => value === "all" || role === value);

  return (
    <Screen scroll={false}>
      <PagedList
        query={query}
        items={inFilter(filter)}
        renderItem={({ item }) => (
          <RowCard
            title={item.id === site.id ? `${item.displayName} (you)` : item.displayName}
            detail={placeOfPerson(item)}
            onPress={() => setOpened(item)}
          />
        )}
        header={
          <>
            <LostLinksNotice
              developmentId={site.developmentId}
              onShow={() => navigation.navigate("Invites", { show: "needsLink" })}
            />
            <SearchField label="Search people" value={search} onChangeText={setSearch} />
            <FilterPills
              label="Role"
              options={FILTERS.map((each) => ({
                ...each,
                count: query.data && inFilter(each.value).length,
              }))}
              value={filter}
              onChange={setFilter}
            />
          </>
        }
        empty={<NoMatches />}
      />
      {latest && (
        <PersonModal person={latest} timezone={site.timezone} onDismiss={() => setOpened(null)} />
      )}
    </Screen>
  );
}

export default inDevelopment(PeopleScreen);
