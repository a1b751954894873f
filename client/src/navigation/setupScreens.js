// The set-up screens, as entries for the navigator's table.

import { fromPart } from "../components/shared";

const screen = (name, title, path) => ({
  component: fromPart("staff", name),
  title,
  path,
  roles: ["staff"],
});

export const SETUP_SCREENS = {
  Setup: screen("SetupScreen", "Setup", "setup"),
  NewDevelopment: screen("NewDevelopmentScreen", "New development", "setup/new-development"),
  Development: screen("DevelopmentScreen", "Settings", "setup/settings"),
  Units: screen("UnitsScreen", "Units", "setup/units"),
  AddUnits: screen("AddUnitsScreen", "Add units", "setup/units/add"),
  LiabilityDates: screen("LiabilityDatesScreen", "Liability dates", "setup/units/liability"),
  UnitTypes: screen("UnitTypesScreen", "Unit types", "setup/unit-types"),
  UnitType: screen("UnitTypeScreen", "Unit type", "setup/unit-types/:id"),
  Catalogue: screen("CatalogueScreen", "Defect catalogue", "setup/catalogue"),
  CatalogueRoom: screen("CatalogueRoomScreen", "Catalogue room", "setup/catalogue/room"),
  ArchivedItems: screen("ArchivedItemsScreen", "Archived items", "setup/catalogue/archived"),
  Invites: screen("InvitesScreen", "Invites", "setup/invites"),
  NewInvite: screen("NewInviteScreen", "Invite", "setup/invites/new"),
  Firms: screen("FirmsScreen", "Firms", "setup/firms"),
  People: screen("PeopleScreen", "People with access", "setup/people"),
};
