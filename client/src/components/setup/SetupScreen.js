// The staff's Setup tab: first steps for a new development, and the menu of all that can be set.

import { Fragment } from "react";
import { Card, Divider, ListRow, Screen } from "../shared";
import FirstStepsCard from "./FirstStepsCard";
import inDevelopment from "./inDevelopment";
import { LostLinksNotice, UnsentMailNotice } from "./InviteNotices";

const MENU = {
  Development: [
    { screen: "Units", icon: "home", title: "Units", detail: "Blocks, levels and unit numbers" },
    { screen: "UnitTypes", icon: "map", title: "Unit types", detail: "Rooms and floor plans" },
    {
      screen: "Catalogue",
      icon: "list",
      title: "Defect catalogue",
      detail: "What owners choose from, room by room",
    },
    {
      screen: "Development",
      icon: "sliders",
      title: "Settings",
      detail: "Repair days, cutoff and liability period",
    },
  ],
  People: [
    { screen: "Invites", icon: "mail", title: "Invites", detail: "Owners, contractors and staff" },
    {
      screen: "People",
      icon: "users",
      title: "People with access",
      detail: "Contact details, and ending access",
    },
    { screen: "Firms", icon: "briefcase", title: "Firms", detail: "Workers and main contractors" },
    {
      screen: "UsualContractors",
      icon: "tool",
      title: "Usual contractors",
      detail: "Who gets each category or item",
    },
  ],
  Appointments: [
    {
      screen: "SlotTemplates",
      icon: "clock",
      title: "Weekly slots",
      detail: "Days, times and capacity",
    },
    { screen: "Holidays", icon: "sun", title: "Holidays", detail: "Days that cannot be booked" },
  ],
  More: [
    {
      screen: "Report",
      icon: "file-text",
      title: "Sign-off report",
      detail: "For a unit or common property",
    },
    { screen: "NewDevelopment", icon: "plus", title: "New development" },
    { screen: "Account", icon: "user", title: "Your account" },
  ],
};

function SetupScreen({ site, navigation }) {
  return (
    <Screen>
      <LostLinksNotice
        developmentId={site.developmentId}
        onShow={() => navigation.navigate("Invites", { show: "needsLink" })}
      />
      <UnsentMailNotice developmentId={site.developmentId} />
      <FirstStepsCard developmentId={site.developmentId} />
      {Object.entries(MENU).map(([heading, rows]) => (
        <Card key={heading} flush title={heading}>
          {rows.map(({ screen, ...row }) => (
            <Fragment key={screen}>
              <Divider />
              <ListRow {...row} onPress={() => navigation.navigate(screen)} />
            </Fragment>
          ))}
        </Card>
      ))}
    </Screen>
  );
}

export default inDevelopment(SetupScreen);
