// A component from one of the app's parts (see src/parts). A browser may have yet to fetch it.

import { t } from "handover-rules/language";
import { createElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { reloadIfOutdated } from "../../../services/device/appFiles";
import { loadPart, partAtHand } from "../../../services/device/parts";
import { colors } from "../../../services/styles/tokens";
import Button from "../form/Button";
import EmptyState from "./EmptyState";
import Loading from "./Loading";

function Awaited({ part, onLoad, onClose }) {
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    if (!failed) loadPart(part).then(onLoad, () => setFailed(true));
  }, [part, onLoad, failed]);

  // A server that has been upgraded no longer has this release's parts.
  const retry = () => Promise.allSettled([reloadIfOutdated()]).then(() => setFailed(false));

  return (
    <View style={onClose && styles.page}>
      {failed ? (
        <EmptyState
          icon="wifi-off"
          title={t("This part of the app did not load")}
          hint={t("It needs a connection the first time. Nothing that you entered is lost.")}
          action={{ title: t("Try again"), onPress: retry }}
        />
      ) : (
        <Loading />
      )}
      {onClose && <Button variant="text" title={t("Close")} onPress={onClose} />}
    </View>
  );
}

/** One that is given `onClose` covers the screen, and can be closed while it is awaited. */
export default function fromPart(part, name) {
  return function FromPart(props) {
    const [, setLoaded] = useState(false);
    const [onLoad] = useState(() => () => setLoaded(true));
    const components = partAtHand(part);
    if (!components) return <Awaited part={part} onLoad={onLoad} onClose={props.onClose} />;
    return createElement(components[name](), props);
  };
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: "center", backgroundColor: colors.page },
});
