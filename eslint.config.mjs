import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescriptEslint from "typescript-eslint";

const TEST_FILES = ["**/*.test.*", "test/**"];

/** App layers in import order: a layer may import only the layers after it. */
const APP_LAYERS = ["navigation", "screens", "components", "hooks", "context", "networking"];

const NO_DEV_CODE = {
  regex: "^[./]+/(dev|test)/",
  message: "Shipped code must not import dev/ or test/.",
};
const NO_ADAPTERS = {
  regex: "^[./]+/adapters/",
  message: "Only entry points, dev/ and test/ may import adapters/.",
};
const NO_SERVER_CODE = {
  regex: "^[./]+/functions/",
  message: "App code shares code with the server through domain/ only.",
};
const NO_FIREBASE = {
  regex: "^@?firebase",
  message: "In the app, only networking/ may import firebase.",
};

function forbidLayers(layers) {
  return layers.map((layer) => ({
    regex: `^[./]+/${layer}/`,
    message: `${layer}/ is a higher layer than the importing file.`,
  }));
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns: [NO_DEV_CODE, ...patterns] }] },
  };
}

export default defineConfig(
  globalIgnores(["**/lib/", "**/dist/", "**/.expo/", ".dev/", "artifacts/"]),
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    ignores: [...TEST_FILES, "*.config.ts"],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ["tsconfig.json", "tsconfig.server.json"],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    // These rules parse every dependency to repeat checks that tsc already makes.
    rules: {
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  // Playwright names its fixture callback `use`, which is not the React hook.
  { files: ["test/**/*.ts"], rules: { "react-hooks/rules-of-hooks": "off" } },
  restrictImports(["index.ts", "settings.ts", "functions/*.ts", "adapters/**"], []),
  restrictImports(["functions/src/**"], [NO_ADAPTERS, ...forbidLayers(APP_LAYERS)]),
  restrictImports(["App.tsx"], [NO_ADAPTERS, NO_SERVER_CODE, NO_FIREBASE]),
  APP_LAYERS.map((layer, index) =>
    restrictImports(
      [`${layer}/**`],
      [
        NO_ADAPTERS,
        NO_SERVER_CODE,
        ...(layer === "networking" ? [] : [NO_FIREBASE]),
        ...forbidLayers(APP_LAYERS.slice(0, index)),
      ],
    ),
  ),
  restrictImports(
    ["{constants,types,util,domain}/**"],
    [NO_ADAPTERS, NO_SERVER_CODE, NO_FIREBASE, ...forbidLayers(APP_LAYERS)],
  ),
);
