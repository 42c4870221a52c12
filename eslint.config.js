import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const toolingOnly = {
  regex: "(^|/)(dev|bench|test)(/|$)",
  message: "Production source uses nothing from dev/, bench/ or test/.",
};
const workspaces = (...names) => ({
  regex: `(^@centrespot|\\.\\.)/(${names.join("|")})(/|$)`,
  message: "Imports run one way: mobile and server use core.",
});
const schemas = {
  regex: "^zod$|/records/",
  allowTypeImports: true,
  message: "Import only types here, so that zod stays out of the app's bundle.",
};
const forbidImports = (files, ...patterns) => ({
  files,
  ignores: ["**/test/**"],
  rules: {
    "@typescript-eslint/no-restricted-imports": ["error", { patterns }],
  },
});

const message = "Hermes lacks this, though Chromium and Jest have it.";
const missingFromHermes = [
  ...["toSorted", "toSpliced"].map((property) => ({ property, message })),
  ...["Object", "Map"].map((object) => ({
    object,
    property: "groupBy",
    message,
  })),
  ...[
    "RelativeTimeFormat",
    "PluralRules",
    "ListFormat",
    "DisplayNames",
    "Segmenter",
  ].map((property) => ({ object: "Intl", property, message })),
];

export default defineConfig(
  globalIgnores([
    "**/dist",
    "**/.expo",
    "**/.cache",
    "**/expo-env.d.ts",
    "**/test-results",
  ]),
  {
    files: ["{mobile,dev/standIns}/**/*.{js,ts,tsx}", "dev/index.tsx"],
    extends: [expo],
    // tsc checks imports, and knows the root-style paths.
    rules: { "import/no-unresolved": "off", "import/namespace": "off" },
  },
  { files: ["**/*.{js,cjs,ts,tsx}"], extends: [typescript.configs.strict] },
  {
    files: ["{core,server,mobile,dev,bench}/**/*.{ts,tsx}"],
    ignores: ["**/test/**"],
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: {
        project: [
          "./tsconfig.json",
          "./mobile/tsconfig.json",
          "./dev/tsconfig.json",
        ],
        tsconfigRootDir: import.meta.dirname,
      },
    },
  },
  {
    files: ["**/*.cjs", "mobile/*.js", "mobile/test/**"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  forbidImports(["core/**"], toolingOnly, workspaces("server", "mobile")),
  forbidImports(
    ["core/src/{rules,names}/**"],
    toolingOnly,
    workspaces("server", "mobile"),
    schemas,
  ),
  forbidImports(["server/**"], toolingOnly, workspaces("mobile")),
  forbidImports(["mobile/**"], toolingOnly, workspaces("server"), schemas),
  {
    files: ["mobile/**", "core/src/**", "dev/standIns/**"],
    rules: { "no-restricted-properties": ["error", ...missingFromHermes] },
  },
);
