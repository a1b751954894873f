// A browser gives a covered screen no size. A virtualised list would measure its rows as zero high,
// and draw and fetch them all to fill the space, so its effects wait until the screen is back.

import { useIsFocused } from "@react-navigation/native";
import { Activity } from "react";

export default function WhileShown({ children }) {
  return <Activity mode={useIsFocused() ? "visible" : "hidden"}>{children}</Activity>;
}
