const { expo } = require("./app.json");

// As Metro compiles the app, so that what React Compiler memoises is under test too.
const babelOptions = (platform) => ({
  presets: ["babel-preset-expo"],
  caller: {
    name: "metro",
    bundler: "jest",
    platform,
    supportsReactCompiler: expo.experiments.reactCompiler,
  },
  overrides: [
    {
      include: ["../node_modules", "./test"],
      presets: [["babel-preset-expo", { "react-compiler": false }]],
    },
  ],
});

const project = (platform, folder) => ({
  preset: `jest-expo/${platform}`,
  testMatch: [`<rootDir>/test/${folder}/*.test.ts`],
  setupFilesAfterEnv: [`<rootDir>/test/${folder}/setUp.ts`],
  resolver: "<rootDir>/test/support/resolver.js",
  transform: { "\\.[jt]sx?$": ["babel-jest", babelOptions(platform)] },
  transformIgnorePatterns: [
    "/node_modules/(?!@?react-native|@?expo|@gorhom|standard-navigation)",
  ],
  clearMocks: true,
});

module.exports = {
  projects: [
    project("ios", "screens"),
    project("android", "screens"),
    { ...project("ios", "units"), displayName: "Units" },
  ],
  maxWorkers: "100%",
  // Each file leaves a copy of the app behind, and a worker full of them is slow to exit.
  workerIdleMemoryLimit: "1GB",
  // Generous, because no test measures time: this only ends a hang.
  testTimeout: 300_000,
};
