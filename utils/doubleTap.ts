/** From the lift of one tap to the touch of the next. */
const DOUBLE_TAP_WITHIN = 350;
/** Less than a target's height, so that the next row down is never the same spot. */
const SAME_SPOT_WITHIN = 32;

/** A browser's element or a phone's view. */
export interface TapTarget {
  contains(other: TapTarget | null): boolean;
}

export interface TouchPoint {
  x: number;
  y: number;
  at: number;
}

interface Tap extends TouchPoint {
  target: TapTarget;
  /** A mouse counts its own clicks, at the speed that its user has chosen. */
  clickCount?: number;
}

interface Press {
  control: TapTarget;
  label: string;
  repeatable: boolean;
}

interface LastTap extends Tap {
  liftedAt?: number;
  press?: Press;
  /** In a double tap, what the first one pressed. */
  firstPress?: Press;
}

interface DoubleTapRule {
  /** A finger comes down. False for a second tap on anything but what the first one touched. */
  admits(tap: Tap): boolean;
  lift(point: TouchPoint): void;
  /**
   * Runs a control's action. A second tap doesn't if the control's name has changed, as in a reused
   * row, or if the action gave a promise, as one does that stores or asks.
   */
  press(control: TapTarget, label: string, action: () => unknown): void;
}

const sameSpot = (one: TouchPoint, other: TouchPoint): boolean =>
  Math.hypot(one.x - other.x, one.y - other.y) < SAME_SPOT_WITHIN;

function isSecond(tap: Tap, first: LastTap): boolean {
  if (tap.clickCount !== undefined) return tap.clickCount === 2;
  return sameSpot(tap, first) && tap.at - (first.liftedAt ?? -Infinity) < DOUBLE_TAP_WITHIN;
}

export function createDoubleTapRule(): DoubleTapRule {
  let last: LastTap | undefined;
  return {
    admits(tap) {
      const first = last && isSecond(tap, last) ? last : undefined;
      if (first && !(first.press?.control ?? first.target).contains(tap.target)) return false;
      last = { ...tap, firstPress: first?.press };
      return true;
    },
    lift(point) {
      if (last && sameSpot(last, point)) last.liftedAt ??= point.at;
    },
    press(control, label, action) {
      const tap = last;
      // A keyboard or a screen reader presses without a tap.
      if (!tap || tap.press || !control.contains(tap.target)) return void action();
      const first = tap.firstPress;
      if (first && !(first.repeatable && first.label === label)) last = undefined;
      else tap.press = { control, label, repeatable: !(action() instanceof Promise) };
    },
  };
}

export const doubleTaps = createDoubleTapRule();

/** A control's `onPress`, held to the rule. */
export const guardedPress =
  (label: string, action: () => unknown) =>
  (event?: { currentTarget: TapTarget | number }): void => {
    const control = event?.currentTarget;
    if (typeof control === "object") doubleTaps.press(control, label, action);
    else action();
  };
