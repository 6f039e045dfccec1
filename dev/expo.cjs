// Expo's command line, with no account, no telemetry and no need for the internet.
process.env.EXPO_OFFLINE ??= "1";
process.env.EXPO_NO_TELEMETRY ??= "1";
require("expo/bin/cli");
