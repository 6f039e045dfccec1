import { FlashList, type FlashListRef, type ListRenderItemInfo } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { radius, space } from "@/constants/theme";
import { useBottomClearance } from "@/hooks/useBottomClearance";
import { usePalette } from "@/hooks/usePalette";

import { Divider } from "./FlatCard";
import { LIST_KEYBOARD_DISMISSAL } from "./keyboard";
import { ListCell } from "./ListCell";
import { columnStyle } from "./page/PageFrame";
import { PullToSync } from "./page/PullToSync";
import { SectionHeading } from "./Section";
import { Stack } from "./Stack";

export interface CardListProps<Item> {
  /** Never a deferred value: FlashList changes its layout while rendering, so it can't be interrupted. */
  items: readonly Item[];
  renderRow(item: Item): ReactElement;
  /** Neighbours with the same heading share a card. */
  headingOf?(item: Item): string;
  /** The same for cards that have no heading. */
  cardOf?(item: Item): string;
  /** Scrolls away above the rows. */
  intro?: ReactNode;
  /** Follows the last row. */
  outro?: ReactNode;
  empty?: ReactNode;
  /** The list returns to its top when this changes, as a search or a filter does. */
  resetKey?: string;
  /** Brought into view when it changes. */
  scrollTo?: Item;
}

/** FlashList's default on phones. In a browser it would be double. */
const DRAWN_AHEAD = 250;

// By default the first screenful is drawn and measured two rows at a time.
const FIRST_ROWS_AT_ONCE = { initialDrawBatchSize: 12 };

// Holding a visible row in place would leave new search results scrolled out of sight.
const FREE_POSITION = { disabled: true };

/** A virtualised list, drawn as cards of rows under headings. */
export function CardList<Item>({
  items,
  renderRow,
  headingOf,
  cardOf = headingOf,
  intro,
  outro,
  empty,
  resetKey,
  scrollTo,
}: CardListProps<Item>): ReactElement {
  const palette = usePalette();
  const paddingBottom = useBottomClearance();
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    list.current?.scrollToTop({ animated: false });
  }, [resetKey]);
  useEffect(() => {
    if (scrollTo)
      list.current?.scrollToItem({ item: scrollTo, viewPosition: 0.5, animated: false });
  }, [scrollTo]);

  function startsCard(position: number): boolean {
    const [before, item] = [items[position - 1], items[position]];
    return !before || !item || cardOf?.(before) !== cardOf?.(item);
  }

  function renderItem({ item, index }: ListRenderItemInfo<Item>): ReactElement {
    const [first, last] = [startsCard(index), startsCard(index + 1)];
    return (
      <View style={[columnStyle, styles.cell, last && styles.lastCell]}>
        {first && headingOf && <SectionHeading title={headingOf(item)} />}
        <View
          style={[{ backgroundColor: palette.card }, first && styles.top, last && styles.bottom]}
        >
          {!first && <Divider />}
          {renderRow(item)}
        </View>
      </View>
    );
  }

  // Rows are keyed by position, so that a new one is read out in its place and not last.
  return (
    <FlashList
      ref={list}
      data={items}
      refreshControl={<PullToSync />}
      renderItem={renderItem}
      CellRendererComponent={ListCell}
      drawDistance={DRAWN_AHEAD}
      overrideProps={FIRST_ROWS_AT_ONCE}
      ListHeaderComponent={
        <Stack gap="snug" style={[columnStyle, Boolean(intro) && styles.lastCell]}>
          {intro}
          {items.length === 0 && empty}
        </Stack>
      }
      ListFooterComponent={
        <Stack gap="snug" style={columnStyle}>
          {outro}
        </Stack>
      }
      maintainVisibleContentPosition={FREE_POSITION}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={LIST_KEYBOARD_DISMISSAL}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  cell: { gap: space.sm },
  lastCell: { paddingBottom: space.snug },
  top: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card, overflow: "hidden" },
  bottom: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    overflow: "hidden",
  },
});
