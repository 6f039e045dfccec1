import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { useStudio } from "@/hooks/usePlanner";
import { useTwoPanes } from "@/hooks/useWindowShape";

import { NothingHere } from "../NothingHere";
import { ScrollPage } from "../page/ScrollPage";
import { Row, Stack } from "../Stack";
import { ShootBarButtons } from "./ShootBarButtons";
import { ShootDetails } from "./ShootDetails";
import { ShootHeading } from "./ShootHeading";

interface PaneProps {
  shootId: string | undefined;
}

function ShootPane({ shootId }: PaneProps): ReactElement {
  const shoot = useStudio().shoot.get(shootId);
  return (
    <ScrollPage>
      {shoot ? (
        <>
          <Row style={styles.heading}>
            <Stack fill>
              <ShootHeading shoot={shoot} />
            </Stack>
            <ShootBarButtons shoot={shoot} />
          </Row>
          <ShootDetails shoot={shoot} />
        </>
      ) : (
        <View style={styles.vacant}>
          <NothingHere
            icon="reader"
            title="No shoot chosen"
            sentence="Tap a shoot to see it here."
          />
        </View>
      )}
    </ScrollPage>
  );
}

/** Both panes keep their place in the tree when the device turns, so neither loses its state. */
export function BesideShoot({
  shootId,
  children,
}: PaneProps & { children: ReactNode }): ReactElement {
  const palette = usePalette();
  const twoPanes = useTwoPanes();
  return (
    <View style={styles.panes}>
      <View style={twoPanes ? styles.list : styles.whole}>{children}</View>
      {(twoPanes || shootId !== undefined) && (
        <View
          role="group"
          aria-label="Shoot detail"
          style={[styles.detail, { borderColor: palette.well }, !twoPanes && styles.hidden]}
        >
          <ShootPane key={shootId} shootId={shootId} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
  whole: { flex: 1 },
  list: { width: "43%", minWidth: 380 },
  detail: { flex: 1, borderLeftWidth: 1 },
  hidden: { display: "none" },
  heading: { marginTop: space.md },
  vacant: { marginTop: 112 },
});
