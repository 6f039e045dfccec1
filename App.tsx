import type { ReactElement } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { AppFrame } from "@/components/app/AppFrame";
import { CrashGuard } from "@/components/app/CrashGuard";
import { Look } from "@/components/app/Look";
import { KeyboardRoot } from "@/components/keyboard";
import { useLaunch } from "@/hooks/useLaunch";
import { AppStack } from "@/navigation/AppStack";
import { GestureRoot } from "@/navigation/laterPages";

export function Shutterday(): ReactElement | null {
  if (!useLaunch()) return null;
  return (
    <GestureRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardRoot>
          <Look>
            <CrashGuard>
              {(restarted) => (
                <AppFrame>
                  <AppStack ignoreOpeningLink={restarted} />
                </AppFrame>
              )}
            </CrashGuard>
          </Look>
        </KeyboardRoot>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
