// The drawing surface on a phone: a canvas in a web view. It is white, as a JPEG has no clear.

import { useRef } from "react";
import { View } from "react-native";
import SignatureCanvas from "react-native-signature-canvas";
import { colors } from "../../services/styles/tokens";

const BARE_PAD = `.m-signature-pad--footer { display: none; }
  .m-signature-pad, .m-signature-pad--body { border: none; box-shadow: none; }`;

/** `onDrawing` lets the screen stop scrolling during a stroke, which iOS would otherwise take. */
export default function SignaturePad({ size, onChange, onDrawing }) {
  const canvas = useRef(null);
  const strokes = useRef([]);

  // The web view answers in the order that it is asked.
  function endStroke() {
    onDrawing(false);
    canvas.current.getData();
    canvas.current.readSignature();
  }

  return (
    <View aria-label="Signature pad" style={size}>
      <SignatureCanvas
        ref={canvas}
        penColor={colors.text}
        backgroundColor={colors.white}
        webStyle={BARE_PAD}
        // On Android this keeps the touch from the scroll view around it.
        nestedScrollEnabled
        onBegin={() => onDrawing(true)}
        onEnd={endStroke}
        onGetData={(json) => (strokes.current = JSON.parse(json))}
        onOK={(picture) => onChange({ picture, strokes: strokes.current })}
      />
    </View>
  );
}
