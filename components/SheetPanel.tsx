import { type ComponentRef, type ReactElement, type ReactNode, type Ref, useEffect } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { radius, size, space, TIGHT_SCALE } from "@/constants/theme";
import { useFadeIn } from "@/hooks/useFadeIn";
import { usePalette } from "@/hooks/usePalette";

import { SheetToast } from "./app/ToastBar";
import { StillToRise } from "./BelowTheFold";
import { AboveKeyboard } from "./keyboard";
import { RoundButton } from "./RoundButton";
import { Scrim } from "./Scrim";
import { Row, Stack } from "./Stack";
import { Caption, Txt } from "./Txt";

const SLIDE = { duration: 220, easing: Easing.out(Easing.cubic) };
const CLOSING_DISTANCE = 90;
const CLOSING_SPEED = 800;

export type SheetScroller = ComponentRef<typeof ScrollView>;

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** A button beside Close. */
  accessory?: ReactNode;
  /** For content that scrolls by itself, such as a long list: the sheet takes a fixed height. */
  tall?: boolean;
  /** Stays in sight under the content, and so above the keyboard. */
  pinned?: ReactNode;
  scrollerRef?: Ref<SheetScroller>;
  onClose(): void;
  children: ReactNode;
}

export function SheetPanel({
  title,
  subtitle,
  accessory,
  tall,
  pinned,
  scrollerRef,
  onClose,
  children,
}: SheetProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const paddingBottom = insets.bottom + space.gutter;
  const rise = useWindowDimensions().height / 2;
  const drop = useSharedValue(rise);
  useEffect(() => drop.set(withTiming(0, SLIDE)), [drop]);

  const pullDown = usePanGesture({
    activeOffsetY: 8,
    onUpdate: ({ translationY }) => {
      "worklet";
      drop.set(Math.max(translationY, 0));
    },
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      "worklet";
      if (!canceled && (translationY > CLOSING_DISTANCE || velocityY > CLOSING_SPEED))
        scheduleOnRN(onClose);
      // Back up in any case, since closing may first ask about unsaved edits.
      drop.set(withTiming(0, SLIDE));
    },
  });
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  const fading = useFadeIn();
  // In the dark the scrim alone does not set a sheet off from the page.
  const ground = { backgroundColor: palette.page, boxShadow: `0 0 0 1px ${palette.well}` };

  return (
    <>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fading]}>
        <Scrim onTap={onClose} />
      </Animated.View>
      <AboveKeyboard style={[styles.stage, { paddingTop: insets.top + space.md }]}>
        <Animated.View style={[styles.panel, tall && styles.tall, ground, sliding]}>
          <GestureDetector gesture={pullDown}>
            <View collapsable={false} style={styles.head}>
              <View style={[styles.handle, { backgroundColor: palette.outline }]} />
              <Row>
                <Stack fill>
                  <Txt
                    role="heading"
                    variant="heading"
                    numberOfLines={2}
                    maxFontSizeMultiplier={TIGHT_SCALE}
                  >
                    {title}
                  </Txt>
                  {subtitle ? (
                    <Caption maxFontSizeMultiplier={TIGHT_SCALE}>{subtitle}</Caption>
                  ) : null}
                </Stack>
                <RoundButton
                  label="Close"
                  icon="close"
                  color="quiet"
                  ground="well"
                  onPress={onClose}
                />
                {accessory}
              </Row>
            </View>
          </GestureDetector>
          {tall ? (
            <Stack fill style={{ paddingBottom: insets.bottom }}>
              {children}
            </Stack>
          ) : (
            <ScrollView
              ref={scrollerRef}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, !pinned && { paddingBottom }]}
            >
              <StillToRise value={rise}>{children}</StillToRise>
            </ScrollView>
          )}
          {pinned ? (
            <View style={[styles.content, styles.pinned, { paddingBottom }]}>{pinned}</View>
          ) : null}
        </Animated.View>
        <SheetToast />
      </AboveKeyboard>
    </>
  );
}

const styles = StyleSheet.create({
  // From the bottom up, so that a sheet takes the focus before the toast above it.
  stage: {
    flex: 1,
    flexDirection: "column-reverse",
    alignItems: "center",
    pointerEvents: "box-none",
  },
  panel: {
    width: "100%",
    maxWidth: size.sheetWidth,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  tall: { height: 640 },
  head: { paddingHorizontal: space.gutter, paddingBottom: space.snug },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    borderRadius: radius.pill,
    marginVertical: space.sm,
  },
  pinned: { paddingTop: space.snug },
  content: { gap: space.snug, paddingHorizontal: space.gutter },
});
