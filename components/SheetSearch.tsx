import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/constants/theme";

import { SearchBox } from "./SearchBox";

/** The search box above the list in a tall sheet. */
export function SheetSearch(props: ComponentProps<typeof SearchBox>): ReactElement {
  return (
    <View style={styles.search}>
      <SearchBox {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.gutter, paddingBottom: space.snug },
});
