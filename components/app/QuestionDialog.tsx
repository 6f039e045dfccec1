import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Dialog } from "react-native-paper";
import { useStore } from "zustand";

import { radius, space } from "@/constants/theme";
import { questions } from "@/store/questions";

import { Overlay } from "../Overlay";
import { Pill } from "../Pill";
import { Txt } from "../Txt";

export function QuestionDialog(): ReactElement | null {
  const question = useStore(questions, ({ current }) => current);
  if (!question) return null;
  const decline = (): void => question.answer(undefined);
  return (
    <Overlay label={question.title} onDismiss={decline}>
      <Dialog visible onDismiss={decline} style={styles.dialog}>
        <ScrollView style={styles.scroller} contentContainerStyle={styles.content}>
          <Txt role="heading" variant="heading">
            {question.title}
          </Txt>
          <Txt color="quiet" style={styles.message}>
            {question.message}
          </Txt>
          {question.answers.map((answer) => (
            <Pill key={answer.label} {...answer} onPress={() => question.answer(answer.label)} />
          ))}
          <Pill label={question.decline ?? "Cancel"} onPress={decline} />
        </ScrollView>
      </Dialog>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: "center",
    width: "88%",
    maxWidth: 400,
    maxHeight: "90%",
    borderRadius: radius.sheet,
  },
  scroller: { marginTop: 0 },
  content: { gap: space.sm, padding: space.lg },
  message: { marginBottom: space.sm },
});
