import { registerRootComponent } from "expo";
import App from "./App";
import { startCrashReports } from "./src/services/device/crashes";
import { allowPlainHttp } from "./src/services/device/plainHttp";

allowPlainHttp();
startCrashReports();
registerRootComponent(App);
