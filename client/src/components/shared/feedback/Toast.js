// A short confirmation that shows over the header and goes by itself, so it covers no button below.

import { createContext, use, useCallback, useState } from "react";
import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, tones, widths } from "../../../services/styles/tokens";

const SHOWN_MS = 4000;

const ToastContext = createContext(null);

export const useToast = () => use(ToastContext);

export function ToastProvider({ children }) {
  const { top } = useSafeAreaInsets();
  const [toast, setToast] = useState({ id: 0, text: null });
  const show = useCallback(
    (text, { tone = "primary" } = {}) => setToast(({ id }) => ({ id: id + 1, text, tone })),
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
          onDismiss={() => setToast({ id: toast.id, text: null })}
          wrapperStyle={[styles.wrapper, { top }]}
          style={[styles.toast, { backgroundColor: tones[toast.tone].text }]}
          pointerEvents="none"
        >
          {toast.text}
        </Snackbar>
      ) : null}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: "auto", alignSelf: "center", maxWidth: widths.form },
  toast: { borderRadius: radius.md },
});
