const SHIPPED_UNCOMPILED = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify/flash-list",
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/**/*.test.tsx"],
  modulePathIgnorePatterns: ["<rootDir>/(dist|bench|.cache)/"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  resolver: "react-native-reanimated/jest/resolver",
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/dev/testing/nativeModules.js"],
  transformIgnorePatterns: [`/node_modules/(?!${SHIPPED_UNCOMPILED.join("|")})`],
});

module.exports = {
  projects: [project("ios"), project("android")],
  maxWorkers: 2,
  testTimeout: 120_000,
};
