import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { dialled } from "@/domain/clients/contactLinks";
import type { Sending } from "@/domain/messages/sentMessages";
import type { Channel } from "@/domain/records";
import { type Outgoing, sendBy } from "@/store/messageActions";

import { PillButton } from "../PillButton";
import { Row, Stack } from "../Stack";

interface SendButtonsProps {
  outgoing: Outgoing;
  disabled?: boolean;
  /** Not called for a message that was cancelled, or that no app took. */
  onGone(sending: Sending): void | Promise<void>;
}

/** The ways in which a text can leave the app. The most direct one is the main button. */
export function SendButtons({ outgoing, disabled, onGone }: SendButtonsProps): ReactElement {
  const { phone, email } = outgoing;
  const unlessText: Channel = email ? "email" : "share";
  const main = dialled(phone) ? "text" : unlessText;
  const labels: Record<Channel, string> = {
    text: `Text ${phone}`,
    email: main === "email" ? `E-mail ${email}` : "E-mail",
    share: main === "share" ? "Share" : "Other app",
    copy: "Copy",
  };
  const others: Channel[] = email ? ["email", "share", "copy"] : ["share", "copy"];

  async function send(channel: Channel): Promise<void> {
    const sending = await sendBy(channel, outgoing);
    if (sending) await onGone(sending);
  }
  const button = (channel: Channel): ReactElement => (
    <PillButton
      tight
      main={channel === main}
      label={labels[channel]}
      disabled={disabled}
      onPress={() => send(channel)}
    />
  );

  return (
    <Stack gap="sm">
      {button(main)}
      <Row wrap>
        {others
          .filter((channel) => channel !== main)
          .map((channel) => (
            <View key={channel} style={styles.other}>
              {button(channel)}
            </View>
          ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ other: { flexGrow: 1, minWidth: "28%", maxWidth: "100%" } });
