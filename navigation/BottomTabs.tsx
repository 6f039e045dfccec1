import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";
import { BlurView } from "expo-blur";
import type { ReactElement } from "react";
import { Platform, StyleSheet, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, type IconName } from "@/components/Icon";
import { inter, size, space } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { MoreScreen } from "@/screens/more/MoreScreen";
import { ShootsScreen } from "@/screens/shoots/ShootsScreen";
import { TodayScreen } from "@/screens/today/TodayScreen";

import { pages } from "./laterPages";
import type { TabRoutes } from "./routes";
import { screenLayout } from "./screenLayout";

const Tabs = createBottomTabNavigator<TabRoutes>();

const BLURRED = Platform.OS === "ios";

function withIcon(name: IconName): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) => <Icon name={name} size={23} color={focused ? "link" : "quiet"} />,
  };
}

export function BottomTabs(): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return (
    <Tabs.Navigator
      screenLayout={screenLayout}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.link,
        tabBarInactiveTintColor: palette.quiet,
        tabBarLabelPosition: "below-icon",
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [
          styles.bar,
          {
            height: size.tabBar + insets.bottom,
            paddingHorizontal: Math.max((width - size.readableWidth) / 2, insets.left),
            backgroundColor: BLURRED ? "transparent" : palette.card,
          },
        ],
        tabBarBackground: () =>
          BLURRED ? (
            <BlurView intensity={100} tint="systemChromeMaterial" style={StyleSheet.absoluteFill} />
          ) : null,
      }}
    >
      <Tabs.Screen name="Today" component={TodayScreen} options={withIcon("sunny")} />
      <Tabs.Screen
        name="Calendar"
        getComponent={() => pages().CalendarScreen}
        options={withIcon("calendar")}
      />
      <Tabs.Screen name="Shoots" component={ShootsScreen} options={withIcon("camera")} />
      <Tabs.Screen
        name="Clients"
        getComponent={() => pages().ClientsScreen}
        options={withIcon("people")}
      />
      <Tabs.Screen name="More" component={MoreScreen} options={withIcon("grid")} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { position: "absolute", borderTopWidth: 0, elevation: 0, paddingTop: space.xs / 2 },
  label: { fontFamily: inter.semibold, fontSize: 11, lineHeight: 14 },
});
