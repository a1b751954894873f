// Every colour in the app. The ramps are Tailwind's. This file is CommonJS because the app's
// configuration and its icons read it too; screens import it through tokens.js.

const SHADES = [50, 100, 200, 300, 400, 500, 600, 700, 800, 900];
const ramp = (values) =>
  Object.fromEntries(values.split(" ").map((value, index) => [SHADES[index], value]));

const slate = ramp(
  "#f8fafc #f1f5f9 #e2e8f0 #cbd5e1 #94a3b8 #64748b #475569 #334155 #1e293b #0f172a",
);

const colors = {
  primary: ramp("#f0fdfa #ccfbf1 #99f6e4 #5eead4 #2dd4bf #14b8a6 #0d9488 #0f766e #115e59 #134e4a"),
  accent: ramp("#fff7ed #ffedd5 #fed7aa #fdba74 #fb923c #f97316 #ea580c #c2410c #9a3412 #7c2d12"),
  success: ramp("#ecfdf5 #d1fae5 #a7f3d0 #6ee7b7 #34d399 #10b981 #059669 #047857 #065f46 #064e3b"),
  warning: ramp("#fffbeb #fef3c7 #fde68a #fcd34d #fbbf24 #f59e0b #d97706 #b45309 #92400e #78350f"),
  danger: ramp("#fff1f2 #ffe4e6 #fecdd3 #fda4af #fb7185 #f43f5e #e11d48 #be123c #9f1239 #881337"),
  slate,
  white: "#ffffff",
  page: slate[100],
  card: "#ffffff",
  border: slate[200],
  text: slate[900],
  muted: slate[600],
  header: slate[800],
  ripple: "rgba(148, 163, 184, 0.4)",
  scrim: "rgba(15, 23, 42, 0.6)",
};

module.exports = { colors };
