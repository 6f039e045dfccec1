import { act, renderHook, waitFor } from "@testing-library/react-native";
import { array, object, string } from "yup";

import { useEditor } from "@/hooks/useEditor";

import { useProblemsInView } from "./useProblemsInView";

const options = {
  schema: object({ slots: array(object({ label: string().required("Name the slot.") })) }),
  initial: { slots: [{ label: "" }] },
  store: jest.fn(),
  onStored: jest.fn(),
};
const scroller = { current: null };

test("a problem whose field is out of sight is told beside Save", async () => {
  const { result } = await renderHook(function useForm() {
    const editor = useEditor(options);
    return { save: editor.save, ...useProblemsInView(editor, scroller) };
  });
  await act(async () => result.current.save());
  await waitFor(() => expect(result.current.failure).toBe("Name the slot."));
});
