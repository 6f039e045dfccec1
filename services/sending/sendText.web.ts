export { textByLink as sendText } from "./byLink";
