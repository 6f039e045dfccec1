import { type InferType, number, object, string } from "yup";

import { storedAddress } from "./emailAddress";

const needed = "${path} is not set.";

const entriesIn = (list: string): string[] => list.split(/[\s,;]+/).filter(Boolean);
const isAddressList = (list: string): boolean =>
  entriesIn(list).length > 0 && entriesIn(list).every(storedAddress);

const schema = object({
  DATABASE_URL: string()
    .required(needed)
    .matches(/^postgres(ql)?:\/\//, "DATABASE_URL must start with postgres://."),
  SMTP_URL: string()
    .required(needed)
    .matches(/^smtps?:\/\/./, "SMTP_URL must start with smtp:// or smtps://.")
    .test(
      "readable",
      "SMTP_URL is not a URL. Percent-encode any / ? # in its password.",
      (url) => !url || URL.canParse(url),
    ),
  MAIL_FROM: string().required(needed).matches(/.@./, "MAIL_FROM must hold an e-mail address."),
  AUTH_SECRET: string().required(needed).min(16, "AUTH_SECRET must have at least 16 characters."),
  PORT: number().typeError("PORT must be a number.").integer().min(0).max(65535).default(3000),
  HOST: string(),
  TRUST_PROXY: string(),
  ALLOWED_EMAILS: string().test(
    "addresses",
    "ALLOWED_EMAILS must be e-mail addresses, separated by commas.",
    (list) => list === undefined || isAddressList(list),
  ),
});

export type ServerSettings = InferType<typeof schema>;

/** Throws with every problem at once. */
export function readSettings(environment: NodeJS.ProcessEnv): ServerSettings {
  const given = Object.keys(schema.fields).map((name) => [name, environment[name] || undefined]);
  try {
    return schema.validateSync(Object.fromEntries(given), { abortEarly: false });
  } catch (error) {
    throw new Error((error as { errors: string[] }).errors.join(" "));
  }
}

export function emailsToAllow(setting?: string): Set<string> | undefined {
  if (setting === undefined) return undefined;
  return new Set(entriesIn(setting).flatMap((entry) => storedAddress(entry) ?? []));
}

/** A count of proxies, or their addresses. "true" is one: trusting all would let callers name themselves. */
export function proxiesToTrust(setting = "false"): number | string {
  if (setting === "true" || setting === "false") return Number(setting === "true");
  return /^\d+$/.test(setting) ? Number(setting) : setting;
}
