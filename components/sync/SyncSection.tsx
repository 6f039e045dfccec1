import { type ReactElement, useEffect } from "react";
import { useStore } from "zustand";

import { SERVER_URL } from "@/constants/server";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useToday } from "@/hooks/useClock";
import { useFormats } from "@/hooks/useFormats";
import { useStudio } from "@/hooks/usePlanner";
import { useFlag, useSync } from "@/hooks/useSync";
import {
  accountTasks,
  askAndDeleteAccount,
  askAndSignOut,
  askAndSignOutOthers,
  switchSync,
} from "@/store/accountActions";
import { inBackground } from "@/store/errors";
import { autoSync, sync } from "@/store/planner";
import type { SyncState } from "@/store/sync/createSync";
import { counted, dotted, withCommas } from "@/utils/text";

import { Callout } from "../Callout";
import { RowCard } from "../FlatCard";
import { IconRow } from "../IconRow";
import { PillButton } from "../PillButton";
import { RowSection, Section } from "../Section";
import { Toggle } from "../Toggle";
import { EarlierVersionsLink } from "./EarlierVersionsLink";

const UNDER_WAY = { working: "Working…", unknown: "No answer yet. Finding out…" };

function statusLine(progress: SyncState["progress"], waiting: number): string {
  if (!progress)
    return waiting > 0 ? `${counted(waiting, "change")} waiting` : "No changes waiting";
  const { sent, toSend, received } = progress;
  return dotted(
    "Syncing…",
    toSend > 0 && `${withCommas(sent)} of ${withCommas(toSend)} sent`,
    received > 0 && `${withCommas(received)} received`,
  );
}

function SignedIn(): ReactElement {
  const formats = useFormats();
  const today = useToday();
  const studio = useStudio();
  const enabled = useFlag("syncEnabled");
  const lastSyncAt = useFlag("lastSyncAt");
  const email = useSync("email");
  const tasks = useStore(accountTasks);
  const refusal = useSync("refusal");
  const status = statusLine(useSync("progress"), useSync("waiting"));
  // What is waiting is counted only while someone looks.
  useEffect(() => inBackground(sync.refresh()), [studio]);

  return (
    <>
      <Section title="Sync">
        <RowCard>
          <IconRow
            icon="cloud"
            title={enabled ? "Sync is on" : "Sync is off"}
            detail={email}
            control={<Toggle label="Sync" value={enabled} onChange={switchSync} />}
          />
          <IconRow
            icon="time"
            title={
              lastSyncAt ? `Last sync: ${formats.moment(lastSyncAt, today)}` : "Not synced yet"
            }
            detail={status}
          />
        </RowCard>
        {refusal ? <Callout tone="caution">{refusal}</Callout> : null}
        <EarlierVersionsLink />
        {enabled && <PillButton main label="Sync now" onPress={autoSync.now} />}
      </Section>
      <RowSection title="Account">
        <IconRow icon="log-out" title="Sign out" onPress={askAndSignOut} />
        <IconRow
          icon="phone-portrait"
          title="Sign out other devices"
          detail={tasks.signOutOthers ? UNDER_WAY[tasks.signOutOthers] : "If a phone is lost"}
          onPress={askAndSignOutOthers}
        />
        <IconRow
          icon="person-remove"
          title="Delete account"
          detail={tasks.deleteAccount && UNDER_WAY[tasks.deleteAccount]}
          destroys
          onPress={askAndDeleteAccount}
        />
      </RowSection>
    </>
  );
}

export function SyncSection(): ReactElement {
  const navigation = useAppNavigation();
  const signedIn = useSync("signedIn");
  const wasSyncing = useFlag("syncEnabled");
  if (signedIn) return <SignedIn />;
  return (
    <Section title="Sync">
      <RowCard>
        {SERVER_URL ? (
          <IconRow
            icon={wasSyncing ? "cloud-offline" : "cloud"}
            title={wasSyncing ? "Sign in again" : "Sign in"}
            detail={
              wasSyncing
                ? "Sync has stopped. Your data is still here."
                : "Optional: keep your own devices in step"
            }
            onPress={() => navigation.navigate("SignIn")}
          />
        ) : (
          <IconRow
            icon="cloud-offline"
            title="Not available"
            detail="This copy of Shutterday has no sync server."
          />
        )}
      </RowCard>
      <EarlierVersionsLink />
    </Section>
  );
}
