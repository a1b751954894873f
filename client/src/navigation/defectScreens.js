// The owner's home, and the screens that follow a defect.

import { fromPart } from "../components/shared";
import useToConfirmCount from "../components/defects/useToConfirmCount";

export const DEFECT_SCREENS = {
  Home: { component: fromPart("owner", "HomeScreen"), title: "Home", path: "home", roles: ["owner"] },
  Defects: {
    component: fromPart("owner", "DefectsScreen"),
    title: "Defects",
    path: "defects",
    roles: ["owner"],
    useBadge: useToConfirmCount,
  },
  ToConfirm: {
    component: fromPart("owner", "ToConfirmScreen"),
    title: "To confirm",
    path: "to-confirm",
    roles: ["owner"],
  },
  Case: { component: fromPart("owner", "CaseScreen"), title: "Case", path: "cases/:id", roles: ["owner"] },
  ContractorView: {
    component: fromPart("occasional", "ContractorViewScreen"),
    title: "What the contractor sees",
    path: "cases/:id/contractor-view",
    roles: ["owner", "staff"],
  },
  UnitPlan: {
    component: fromPart("occasional", "UnitPlanScreen"),
    title: "Floor plan",
    path: "plan/:unitId",
    roles: ["owner", "staff"],
  },
  UnitPeople: {
    component: fromPart("occasional", "UnitPeopleScreen"),
    title: "People at the unit",
    path: "unit-people/:unitId",
    roles: ["owner", "staff"],
  },
};
