import { Animated } from "react-native";

// Paper's snackbar and menu ask for a native driver, with no prop to say otherwise. A browser has
// none, and would advise running `pod install` in the console before it animates without one.
const { timing } = Animated;
const timingInScript: typeof timing = (value, config) =>
  timing(value, { ...config, useNativeDriver: false });

Object.assign(Animated, { timing: timingInScript });
