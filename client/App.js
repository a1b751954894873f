// The app's providers, around its navigator.

import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { StyleSheet } from "react-native";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import AccessEndedDialog from "./src/components/access/AccessEndedDialog";
import LanguageGate from "./src/components/language/LanguageGate";
import { ErrorBoundary, ToastProvider } from "./src/components/shared";
import { AccountDataProvider } from "./src/context/AccountDataContext";
import { SessionProvider, useAccessKey } from "./src/context/SessionContext";
import AppNavigator from "./src/navigation/AppNavigator";
import ScreenBoundary from "./src/navigation/ScreenBoundary";
import GestureRoot from "./src/services/device/GestureRoot";
import { FONT_FILES } from "./src/services/styles/fontFiles";
import { paperSettings, paperTheme } from "./src/services/styles/themes";

/** Everything that belongs to one account, or to nobody while signed out. */
function CurrentAccount({ hasFonts }) {
  return (
    <AccountDataProvider key={useAccessKey()}>
      <ScreenBoundary>{hasFonts && <AppNavigator />}</ScreenBoundary>
      <AccessEndedDialog />
    </AccountDataProvider>
  );
}

export default function App() {
  // What the device has stored is read while the fonts load.
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);

  return (
    <GestureRoot style={styles.root}>
      <SafeAreaProvider>
        <PaperProvider theme={paperTheme} settings={paperSettings}>
          <StatusBar style="light" />
          <ToastProvider>
            <SessionProvider>
              <LanguageGate>
                <ErrorBoundary>
                  <CurrentAccount hasFonts={fontsLoaded || Boolean(fontError)} />
                </ErrorBoundary>
              </LanguageGate>
            </SessionProvider>
          </ToastProvider>
        </PaperProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
