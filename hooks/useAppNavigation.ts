import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";

import type { AppRoutes } from "@/navigation/routes";

export function useAppNavigation(): NativeStackNavigationProp<AppRoutes> {
  return useNavigation();
}
