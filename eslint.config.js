const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const prettier = require("eslint-config-prettier/flat");
const importSort = require("eslint-plugin-simple-import-sort");

/** Each folder may import only those after it. */
const LAYERS = [
  "navigation",
  "screens",
  "components",
  "hooks",
  "store",
  "services",
  "domain",
  "utils",
];
const PURE_LAYERS = ["domain", "utils"];
const APP_LAYERS = LAYERS.filter((layer) => !PURE_LAYERS.includes(layer));
const SHIPPED = [...LAYERS, "constants", "server", "App.tsx", "index.ts"];
const TESTS = ["**/*.test.*", "e2e/**", "dev/testing/**"];

const zones = [
  ...LAYERS.flatMap((layer, position) =>
    LAYERS.slice(0, position).map((above) => ({
      target: layer,
      from: above,
      except: above === "navigation" && APP_LAYERS.includes(layer) ? ["./routes.ts"] : [],
    })),
  ),
  { target: "constants", from: LAYERS },
  { target: "server", from: APP_LAYERS },
  { target: SHIPPED.filter((path) => path !== "server"), from: "server" },
  { target: SHIPPED, from: ["dev", "e2e", "bench"] },
];

module.exports = defineConfig([
  { ignores: ["dist", ".cache", ".expo", "ios", "android", "test-results"] },
  expo,
  prettier,
  {
    plugins: { "simple-import-sort": importSort },
    settings: { "import/ignore": ["node_modules"] },
    rules: { "simple-import-sort/imports": "error" },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: TESTS,
    rules: {
      "import/no-restricted-paths": ["error", { zones }],
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: "Hermes lacks it." },
        ...["getDate", "getDay", "getHours", "setDate", "setHours", "toJSDate"].map((property) => ({
          property,
          message: "Hermes gets local time wrong. Use domain/time.ts.",
        })),
      ],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: [...PURE_LAYERS, "server"].map((folder) => `${folder}/**`),
    rules: {
      "no-restricted-imports": ["error", { patterns: [{ regex: "^@?(react|expo)($|[-/])" }] }],
    },
  },
]);
