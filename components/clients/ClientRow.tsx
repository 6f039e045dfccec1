import { type ReactElement, useLayoutEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Pressable } from "react-native-gesture-handler";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import type { Client } from "@/domain/records";
import { usePalette } from "@/hooks/usePalette";
import { askAndDeleteClient } from "@/store/clientActions";
import { spoken } from "@/utils/text";

import { Icon } from "../Icon";
import { rowStyle } from "../IconRow";
import { Txt } from "../Txt";
import { ClientSummary, useAccountLine } from "./ClientSummary";

/** Screen readers take over swipes, so they get Delete as an action. */
const SPOKEN_ACTIONS = [{ name: "delete", label: "Delete" }];

interface ClientRowProps {
  client: Client;
  onOpen(clientId: string): void;
}

export function ClientRow({ client, onOpen }: ClientRowProps): ReactElement {
  const palette = usePalette();
  const detail = useAccountLine(client);
  const swipeable = useRef<SwipeableMethods>(null);
  const [swipedId, setSwipedId] = useState<string>();
  // The list reuses rows, and another client must not inherit an open Delete.
  useLayoutEffect(() => {
    if (swipedId && swipedId !== client.id) swipeable.current?.reset();
  }, [client.id, swipedId]);

  function askAndDelete(): void {
    swipeable.current?.close();
    void askAndDeleteClient(client);
  }

  // Gesture handler's Pressable, since with React Native's a swipe would also press.
  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwipedId(client.id)}
      onSwipeableWillOpen={() => setSwipedId(client.id)}
      onSwipeableClose={() => setSwipedId(undefined)}
      renderRightActions={() => (
        <View style={styles.behind}>
          {swipedId === client.id && (
            <Pressable
              accessibilityRole="button"
              accessibilityLabel="Delete"
              onPress={askAndDelete}
              style={({ pressed }) => [
                styles.delete,
                { backgroundColor: palette.danger },
                pressed && styles.pressed,
              ]}
            >
              <Icon name="trash" color="onDanger" />
              <Txt variant="control" color="onDanger" maxFontSizeMultiplier={1.4}>
                Delete
              </Txt>
            </Pressable>
          )}
        </View>
      )}
    >
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={spoken(client.name, detail)}
        accessibilityActions={SPOKEN_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === "delete" && askAndDelete()
        }
        onPress={() => onOpen(client.id)}
        style={({ pressed }) => [
          rowStyle,
          { backgroundColor: pressed ? palette.well : palette.card },
        ]}
      >
        <ClientSummary name={client.name} detail={detail} />
        <Icon name="chevron-forward" size={19} color="quiet" />
      </Pressable>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  behind: { width: 88 },
  delete: { flex: 1, alignItems: "center", justifyContent: "center" },
  pressed: { opacity: 0.7 },
});
