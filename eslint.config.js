const js = require("@eslint/js");
const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");

const forbidImports = (...group) => ({
  "no-restricted-imports": ["error", { patterns: [{ group }] }],
});

module.exports = defineConfig([
  globalIgnores(["client/dist", "client/.expo", "data", "data-demo", "test-results"]),
  js.configs.recommended,
  { rules: { eqeqeq: ["error", "smart"], "no-var": "error", "prefer-const": "error" } },
  {
    ignores: ["client/**"],
    languageOptions: { sourceType: "commonjs", globals: globals.node },
  },
  {
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "CallExpression[callee.name=/^(t|plural|term)$/]:not(:function *)",
          message:
            "This would keep the language of the launch. Mark it with msg, and call t later.",
        },
        {
          selector:
            "CallExpression[callee.name=/^(t|plural|msg)$/] > TemplateLiteral[expressions.length>0]",
          message: 'A sentence is its own key. Write t("Case {number}", { number }).',
        },
      ],
    },
  },
  { files: ["e2e/**", "bench/**"], languageOptions: { globals: globals.browser } },
  { files: ["client/**"], extends: [expo], rules: { "import/named": "error" } },
  { files: ["client/src/**"], rules: forbidImports("**/server/**") },
  {
    // Features get their controls from the kit's index, and only the kit knows Paper.
    files: ["client/src/**"],
    ignores: ["client/src/components/shared/**", "client/src/services/styles/**"],
    rules: forbidImports("**/server/**", "react-native-paper", "**/shared/*/*"),
  },
  {
    files: ["**/__tests__/**", "client/*.config.js"],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
]);
