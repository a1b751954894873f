// The design tokens in the forms that Paper and React Navigation take.

import Feather from "@expo/vector-icons/Feather";
import { DefaultTheme as NavigationDefaults } from "@react-navigation/native";
import { configureFonts, DefaultTheme as PaperDefaults } from "react-native-paper";
import { colors, fonts } from "./tokens";

const face = (fontFamily) => ({ fontFamily, fontWeight: "normal" });

export const paperTheme = {
  ...PaperDefaults,
  fonts: configureFonts({ config: { ...face(fonts.medium), letterSpacing: 0 } }),
  colors: {
    ...PaperDefaults.colors,
    primary: colors.primary[700],
    secondary: colors.accent[700],
    error: colors.danger[700],
    background: colors.page,
    surface: colors.card,
    surfaceVariant: colors.slate[200],
    onSurface: colors.text,
    onSurfaceVariant: colors.muted,
    outline: colors.slate[500],
    outlineVariant: colors.border,
    inverseSurface: colors.slate[900],
    inverseOnSurface: colors.white,
    backdrop: colors.scrim,
  },
};

export const paperSettings = {
  icon: ({ name, size, color }) => <Feather aria-hidden name={name} size={size} color={color} />,
};

export const navigationTheme = {
  ...NavigationDefaults,
  colors: {
    primary: colors.primary[700],
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.border,
    notification: colors.danger[700],
  },
  fonts: {
    regular: face(fonts.regular),
    medium: face(fonts.medium),
    bold: face(fonts.semibold),
    heavy: face(fonts.bold),
  },
};
