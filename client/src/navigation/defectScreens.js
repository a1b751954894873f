// The owner's home, and the screens that follow a defect.

import { msg } from "handover-rules/language";
import { fromPart } from "../components/shared";
import useToConfirmCount from "../components/defects/useToConfirmCount";

export const DEFECT_SCREENS = {
  Home: {
    component: fromPart("owner", "HomeScreen"),
    title: msg("Home"),
    path: "home",
    roles: ["owner"],
  },
  Defects: {
    component: fromPart("owner", "DefectsScreen"),
    title: msg("Defects"),
    path: "defects",
    roles: ["owner"],
    useBadge: useToConfirmCount,
  },
  ToConfirm: {
    component: fromPart("owner", "ToConfirmScreen"),
    title: msg("To confirm"),
    path: "to-confirm",
    roles: ["owner"],
  },
  Case: {
    component: fromPart("details", "CaseScreen"),
    title: msg("Case"),
    path: "cases/:id",
    roles: ["owner"],
  },
  ContractorView: {
    component: fromPart("details", "ContractorViewScreen"),
    title: msg("What the contractor sees"),
    path: "cases/:id/contractor-view",
    roles: ["owner", "staff"],
  },
  UnitPlan: {
    component: fromPart("details", "UnitPlanScreen"),
    title: msg("Floor plan"),
    path: "plan/:unitId",
    roles: ["owner", "staff"],
  },
  UnitPeople: {
    component: fromPart("details", "UnitPeopleScreen"),
    title: msg("People at the unit"),
    path: "unit-people/:unitId",
    roles: ["owner", "staff"],
  },
};
