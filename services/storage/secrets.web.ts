// A browser has no keychain, so the token lies in the site's own storage, as the records do.
export { default as secrets } from "@react-native-async-storage/async-storage";
