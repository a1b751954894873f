// The app's own icon, beside its name.

import { Image } from "react-native";
import badge from "../../../../assets/badge.png";

export default function AppMark({ size }) {
  return <Image aria-hidden source={badge} style={{ width: size, height: size }} />;
}
