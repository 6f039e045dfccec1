import Animated from "react-native-reanimated";

// A browser scrolls to a focused field by itself.
export const FormScroller = Animated.ScrollView;
