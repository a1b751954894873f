import { registerRootComponent } from "expo";
import App from "./App";
import { startCrashReports } from "./src/services/device/crashes";

startCrashReports();
registerRootComponent(App);
