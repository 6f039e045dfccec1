export { mailByLink as sendMail } from "./byLink";
