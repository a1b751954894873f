// The set-up screens, as entries for the navigator's table.

import AddUnitsScreen from "../components/setup/AddUnitsScreen";
import ArchivedItemsScreen from "../components/setup/ArchivedItemsScreen";
import CatalogueRoomScreen from "../components/setup/CatalogueRoomScreen";
import CatalogueScreen from "../components/setup/CatalogueScreen";
import DevelopmentScreen from "../components/setup/DevelopmentScreen";
import FirmsScreen from "../components/setup/FirmsScreen";
import InvitesScreen from "../components/setup/InvitesScreen";
import LiabilityDatesScreen from "../components/setup/LiabilityDatesScreen";
import NewDevelopmentScreen from "../components/setup/NewDevelopmentScreen";
import NewInviteScreen from "../components/setup/NewInviteScreen";
import PeopleScreen from "../components/setup/PeopleScreen";
import SetupScreen from "../components/setup/SetupScreen";
import UnitsScreen from "../components/setup/UnitsScreen";
import UnitTypeScreen from "../components/unitTypes/UnitTypeScreen";
import UnitTypesScreen from "../components/unitTypes/UnitTypesScreen";

const screen = (component, title, path) => ({ component, title, path, roles: ["staff"] });

export const SETUP_SCREENS = {
  Setup: screen(SetupScreen, "Setup", "setup"),
  NewDevelopment: screen(NewDevelopmentScreen, "New development", "setup/new-development"),
  Development: screen(DevelopmentScreen, "Settings", "setup/settings"),
  Units: screen(UnitsScreen, "Units", "setup/units"),
  AddUnits: screen(AddUnitsScreen, "Add units", "setup/units/add"),
  LiabilityDates: screen(LiabilityDatesScreen, "Liability dates", "setup/units/liability"),
  UnitTypes: screen(UnitTypesScreen, "Unit types", "setup/unit-types"),
  UnitType: screen(UnitTypeScreen, "Unit type", "setup/unit-types/:id"),
  Catalogue: screen(CatalogueScreen, "Defect catalogue", "setup/catalogue"),
  CatalogueRoom: screen(CatalogueRoomScreen, "Catalogue room", "setup/catalogue/room"),
  ArchivedItems: screen(ArchivedItemsScreen, "Archived items", "setup/catalogue/archived"),
  Invites: screen(InvitesScreen, "Invites", "setup/invites"),
  NewInvite: screen(NewInviteScreen, "Invite", "setup/invites/new"),
  Firms: screen(FirmsScreen, "Firms", "setup/firms"),
  People: screen(PeopleScreen, "People with access", "setup/people"),
};
