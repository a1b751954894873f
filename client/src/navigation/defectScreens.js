// The owner's home, and the screens that follow a defect.

import CaseScreen from "../components/defects/CaseScreen";
import ContractorViewScreen from "../components/privacy/ContractorViewScreen";
import DefectsScreen from "../components/defects/DefectsScreen";
import ToConfirmScreen from "../components/defects/ToConfirmScreen";
import HomeScreen from "../components/home/HomeScreen";
import UnitPeopleScreen from "../components/privacy/UnitPeopleScreen";
import UnitPlanScreen from "../components/plans/UnitPlanScreen";
import useToConfirmCount from "../components/defects/useToConfirmCount";

export const DEFECT_SCREENS = {
  Home: { component: HomeScreen, title: "Home", path: "home", roles: ["owner"] },
  Defects: {
    component: DefectsScreen,
    title: "Defects",
    path: "defects",
    roles: ["owner"],
    useBadge: useToConfirmCount,
  },
  ToConfirm: {
    component: ToConfirmScreen,
    title: "To confirm",
    path: "to-confirm",
    roles: ["owner"],
  },
  Case: { component: CaseScreen, title: "Case", path: "cases/:id", roles: ["owner"] },
  ContractorView: {
    component: ContractorViewScreen,
    title: "What the contractor sees",
    path: "cases/:id/contractor-view",
    roles: ["owner", "staff"],
  },
  UnitPlan: {
    component: UnitPlanScreen,
    title: "Floor plan",
    path: "plan/:unitId",
    roles: ["owner", "staff"],
  },
  UnitPeople: {
    component: UnitPeopleScreen,
    title: "People at the unit",
    path: "unit-people/:unitId",
    roles: ["owner", "staff"],
  },
};
