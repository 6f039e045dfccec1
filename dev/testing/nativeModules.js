/* global jest */
// Stand-ins for what only a phone has. The app's SQL runs on a real SQLite.
require("@shopify/flash-list/jestSetup");

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: () => require("./sqlite").openSqlite() }));
jest.mock("expo-contacts/legacy", () => ({
  presentContactPickerAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock("expo-sms", () => ({ isAvailableAsync: jest.fn(), sendSMSAsync: jest.fn() }));
jest.mock("expo-mail-composer", () => ({ isAvailableAsync: jest.fn(), composeAsync: jest.fn() }));
jest.mock("expo-calendar/legacy", () => {
  const phone = require("./phoneCalendars").phoneWithCalendars(require("react-native").Platform.OS);
  return { ...phone.library, phone };
});
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-linking", () => ({ createURL: (path) => `shutterday:/${path}` }));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "en-GB", currencySymbol: "£" }],
  getCalendars: () => [{ firstWeekday: 2, uses24hourClock: true }],
}));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () => ({
  ...jest.requireActual("react-native-worklets"),
  getUIRuntimeHolder: () => ({}),
}));

// Nothing is laid out here, so every view counts as in sight.
require("react-native").View.prototype.getBoundingClientRect = () => ({ top: 0 });
