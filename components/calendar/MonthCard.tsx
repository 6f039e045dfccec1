import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { size, space } from "@/constants/theme";
import { type Month, monthsAfter } from "@/domain/time";
import { useFormats } from "@/hooks/useFormats";
import { useSidewaysSwipe } from "@/hooks/useSidewaysSwipe";
import { useCramped } from "@/hooks/useWindowShape";

import { FlatCard } from "../FlatCard";
import { Stepper } from "../Stepper";
import { DayGrid, type DayGridProps, SIX_WEEKS_HEIGHT } from "./DayGrid";
import { MonthChooser, ZoomTitle } from "./MonthChooser";

const TURNING_DISTANCE = 40;
const SETTLING = { duration: 160 };

interface MonthCardProps extends DayGridProps {
  onMonthChange(month: Month): void;
  /** A sheet grows upwards, so there the height is fixed, or the arrows would move between taps. */
  inSheet?: boolean;
}

function SwipedGrid({
  month,
  onMonthChange,
  chosen,
  weeksHeight,
  onPick,
}: MonthCardProps): ReactElement {
  const shift = useSharedValue(0);
  const swipe = useSidewaysSwipe({
    follow: (distance) => {
      "worklet";
      shift.set(distance / 3);
    },
    release: () => {
      "worklet";
      shift.set(withTiming(0, SETTLING));
    },
    onEnd: (distance) => {
      if (Math.abs(distance) <= TURNING_DISTANCE) return;
      onMonthChange(monthsAfter(month, distance < 0 ? 1 : -1));
      shift.set(-distance / 3);
      shift.set(withTiming(0, SETTLING));
    },
  });
  const shifted = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));

  return (
    <GestureDetector gesture={swipe.gesture} touchAction="pan-y">
      <Animated.View style={shifted}>
        <DayGrid
          month={month}
          chosen={chosen}
          weeksHeight={weeksHeight}
          onPick={(day) => swipe.isUnderWay() || onPick(day)}
        />
      </Animated.View>
    </GestureDetector>
  );
}

/** A month with its bookings. Arrows and a swipe turn it, and its title jumps to any other. */
export function MonthCard(props: MonthCardProps): ReactElement {
  const { month, onMonthChange, inSheet } = props;
  const formats = useFormats();
  const cramped = useCramped();
  const [jumping, setJumping] = useState(false);
  return (
    <FlatCard style={[styles.card, inSheet && styles.steady, cramped && styles.edgeToEdge]}>
      {jumping ? (
        <MonthChooser
          chosen={month}
          onPick={(picked) => {
            onMonthChange(picked);
            setJumping(false);
          }}
        />
      ) : (
        <>
          <Stepper unit="month" onStep={(step) => onMonthChange(monthsAfter(month, step))}>
            <ZoomTitle
              title={formats.month(month)}
              purpose="choose a month"
              onPress={() => setJumping(true)}
            />
          </Stepper>
          <SwipedGrid {...props} />
        </>
      )}
    </FlatCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm, overflow: "hidden" },
  // Seven days of 44 need all of a small phone's width.
  edgeToEdge: { marginHorizontal: -space.gutter, paddingHorizontal: 0, borderRadius: 0 },
  steady: { minHeight: size.target + SIX_WEEKS_HEIGHT + 2 * space.sm },
});
