import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radius, space } from "@/constants/theme";
import type { ClientDocument, Passage } from "@/domain/documents/document";
import type { Formats } from "@/domain/formats";
import { usePalette } from "@/hooks/usePalette";
import { dotted, onLines } from "@/utils/text";

import { FlatCard } from "../FlatCard";
import { Stack } from "../Stack";
import { Caption, Txt } from "../Txt";

function Label({ children }: { children: string }): ReactElement {
  return (
    <Txt variant="inputLabel" color="link">
      {children}
    </Txt>
  );
}

function Words({ heading, lead, text }: Partial<Passage>): ReactElement | null {
  if (!lead && !text) return null;
  return (
    <View style={styles.column}>
      {heading ? <Label>{heading}</Label> : null}
      {lead ? <Txt variant="strong">{lead}</Txt> : null}
      {text ? <Caption>{text}</Caption> : null}
    </View>
  );
}

interface EntryProps {
  label: string;
  detail?: string;
  figure: string;
  variant?: "body" | "strong" | "caption";
}

function Entry({ label, detail, figure, variant }: EntryProps): ReactElement {
  return (
    <View role="group" aria-label={label}>
      <View style={styles.entry}>
        <Txt variant={variant} style={styles.label}>
          {label}
        </Txt>
        <Txt variant={variant}>{figure}</Txt>
      </View>
      {detail ? <Caption>{detail}</Caption> : null}
    </View>
  );
}

interface DocumentCardProps {
  content: ClientDocument;
  formats: Formats;
}

/** All that a bill's PDF says, in its order, at a size that a phone can read. */
export function DocumentCard({ content, formats }: DocumentCardProps): ReactElement {
  const { title, references, sender, recipient, subject, balance } = content;
  const { exactMoney: money, decimal } = formats;
  const palette = usePalette();
  return (
    <FlatCard role="group" aria-label={title} style={styles.page}>
      <View style={[styles.columns, styles.head, { borderColor: palette.gold }]}>
        <View style={styles.column}>
          <Txt variant="heading">{title}</Txt>
          <Caption>{dotted(...references)}</Caption>
        </View>
        <Words lead={sender.name} text={sender.details} />
      </View>
      <View style={styles.columns}>
        <Words {...recipient} />
        <Words {...subject} />
      </View>
      {balance && (
        <View style={[styles.balance, { backgroundColor: palette.highlight }]}>
          <Entry
            variant="strong"
            label={balance.label}
            detail={balance.detail}
            figure={money(balance.amount)}
          />
        </View>
      )}
      <Stack gap="sm">
        {content.lines.map(({ label, description, units, amount }, position) => (
          <Entry
            key={position}
            label={label}
            detail={onLines(
              description,
              units && units.quantity !== 1 && `${decimal(units.quantity)} × ${money(units.price)}`,
            )}
            figure={money(amount)}
          />
        ))}
        <View style={[styles.rule, { backgroundColor: palette.well }]} />
        {content.sums.map(({ label, amount, isTotal }) => (
          <Entry
            key={label}
            variant={isTotal ? "strong" : "caption"}
            label={label}
            figure={money(amount)}
          />
        ))}
      </Stack>
      {content.ledgers.map(({ heading, entries }) => (
        <Stack key={heading} gap="xs">
          <Label>{heading}</Label>
          {entries.map(({ label, when, amount }, position) => (
            <Entry key={position} label={label} detail={when} figure={money(amount)} />
          ))}
        </Stack>
      ))}
      {content.closing.some(({ text }) => text) && (
        <View style={styles.columns}>
          {content.closing.map((passage) => (
            <Words key={passage.heading} {...passage} />
          ))}
        </View>
      )}
    </FlatCard>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.md },
  head: { paddingBottom: space.md, borderBottomWidth: 2 },
  columns: { flexDirection: "row", flexWrap: "wrap", gap: space.snug },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 220, gap: 2 },
  balance: { padding: space.snug, borderRadius: radius.input },
  entry: { flexDirection: "row", flexWrap: "wrap", columnGap: space.snug },
  rule: { height: 1 },
  label: { flexGrow: 1, flexBasis: "45%" },
});
