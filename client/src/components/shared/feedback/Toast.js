// A short confirmation that shows over the header and goes by itself, so it covers no button below.
// One with an `action` takes taps, so it sits under the header, and gives way only to another such,
// to a failure, or to one that `ends` that action.

import { createContext, use, useCallback, useState } from "react";
import { StyleSheet } from "react-native";
import { Snackbar, useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, tones, TOUCH, widths } from "../../../services/styles/tokens";

const SHOWN_MS = 4000;
const HEADER_HEIGHT = 60;

const ToastContext = createContext(null);

export const useToast = () => use(ToastContext);

export function ToastProvider({ children }) {
  const { top } = useSafeAreaInsets();
  const { inverseOnSurface } = useTheme().colors;
  const [toast, setToast] = useState({ id: 0, text: null });
  const show = useCallback(
    (text, { tone = "primary", action, ends } = {}) =>
      setToast((shown) =>
        shown.action && shown.action !== ends && !action && tone !== "danger"
          ? shown
          : { id: shown.id + 1, text, tone, action },
      ),
    [],
  );
  return (
    <ToastContext value={show}>
      {children}
      {toast.text ? (
        <Snackbar
          key={toast.id}
          visible
          duration={SHOWN_MS}
          action={
            toast.action && {
              ...toast.action,
              textColor: inverseOnSurface,
              contentStyle: styles.action,
            }
          }
          onDismiss={() =>
            setToast((shown) => (shown === toast ? { id: toast.id, text: null } : shown))
          }
          wrapperStyle={[styles.wrapper, { top: toast.action ? top + HEADER_HEIGHT : top }]}
          style={[styles.toast, { backgroundColor: tones[toast.tone].text }]}
          pointerEvents={toast.action ? "auto" : "none"}
        >
          {toast.text}
        </Snackbar>
      ) : null}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: "auto", alignSelf: "center", maxWidth: widths.form },
  action: { minHeight: TOUCH },
  toast: { borderRadius: radius.md },
});
