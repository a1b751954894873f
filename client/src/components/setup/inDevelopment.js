// Gives a set-up screen the development in view as `site`, and starts it afresh on a switch.

import { fromPart } from "../shared";
import { useMembership } from "../../context/SessionContext";

const FirstDevelopmentScreen = fromPart("staff", "FirstDevelopmentScreen");

export default function inDevelopment(SiteScreen) {
  return function InDevelopment(props) {
    const { membership } = useMembership();
    if (!membership) return <FirstDevelopmentScreen />;
    return <SiteScreen key={membership.developmentId} site={membership} {...props} />;
  };
}
