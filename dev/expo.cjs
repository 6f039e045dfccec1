// Expo's command line, with no telemetry. It needs no account and no internet, and only
// `npm run dev` ever takes it online.
process.env.EXPO_OFFLINE ??= "1";
process.env.EXPO_NO_TELEMETRY ??= "1";

// The bundler's live reload needs this, and Node 20 lacks it.
Promise.withResolvers ??= () => {
  const parts = {};
  parts.promise = new Promise((resolve, reject) => Object.assign(parts, { resolve, reject }));
  return parts;
};

require("expo/bin/cli");
