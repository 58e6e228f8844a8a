// Lint rules, including the layer rule: imports run downward and form no cycle.
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

/** For each production layer, the layers that it must not import. */
const FORBIDDEN_LAYERS = {
  "index.ts": [],
  app: ["modules"],
  "app/screens": ["services"],
  features: ["app"],
  services: ["app", "features", "ui"],
  ui: ["app", "features", "services", "modules"],
  theme: ["app", "features", "services", "ui"],
  lib: ["app", "features", "services", "ui"],
  types: ["app", "features", "services", "ui"],
  modules: ["app", "features", "services", "ui"],
};

const restrictedZones = Object.entries(FORBIDDEN_LAYERS).map(([layer, forbiddenLayers]) => ({
  target: layer,
  from: [...forbiddenLayers, "dev", "test"],
}));

module.exports = defineConfig([
  globalIgnores([
    "android",
    "ios",
    "server",
    "**/dist",
    "**/.expo",
    "test-results",
    "services/api/schema.generated.ts",
  ]),
  expoConfig,
  prettierConfig,
  {
    files: ["**/*.config.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["index.ts", "{app,features,services,ui,theme,lib,types,modules}/**/*.{ts,tsx}"],
    ignores: ["**/*.test.{ts,tsx}"],
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: restrictedZones }],
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-explicit-any": "error",
      "no-restricted-properties": [
        "error",
        ...["toSorted", "groupBy", "RelativeTimeFormat", "DisplayNames", "ListFormat"].map(
          (property) => ({ property, message: "Hermes does not implement it." }),
        ),
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: "Property[key.name=/^(margin|padding|border)(Left|Right)/]",
          message: "Use the Start or End style, which mirrors in right-to-left layouts.",
        },
      ],
    },
  },
]);
