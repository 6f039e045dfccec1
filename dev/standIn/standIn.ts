import { randomUUID } from "node:crypto";

import cors from "cors";
import express, { type Express } from "express";

import { dayAt } from "@/domain/time";
import { type AppParts, createApp } from "@/server/createApp";
import { exchange } from "@/server/exchange";
import { createSignIn } from "@/server/signIn";

import { sampleStudio } from "../sampleStudio";
import { switches } from "./switches";

export const TEST_LOGIN = "demo@shutterday.test";

/** Signs in as a device would, and uploads the sample studio if the account is new. */
async function fillTestAccount(parts: AppParts): Promise<void> {
  let code = "";
  const signIn = createSignIn({
    ...parts,
    mailer: { sendCode: async (_email, sent) => void (code = sent) },
  });
  const caller = { ip: "stand-in" };
  await signIn.requestCode(TEST_LOGIN, caller);
  const session = await signIn.authenticate(await signIn.verify(TEST_LOGIN, code, caller));
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const changes = sampleStudio(dayAt(new Date(parts.clock())), timeZone);
  if (session.head === 0)
    await exchange(parts.store, session, JSON.stringify({ changes }), parts.clock());
  await parts.store.endSession(session);
}

/** The real server behind the switches, with a test login. */
export async function createStandIn(given: Omit<AppParts, "secret">): Promise<Express> {
  const parts = { ...given, secret: randomUUID() };
  await fillTestAccount(parts);
  // In development the browser gets the app from the bundler, which is another origin.
  return express().use(cors({ exposedHeaders: "Retry-After" }), switches(), createApp(parts));
}
