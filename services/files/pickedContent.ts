import type { DocumentPickerAsset } from "expo-document-picker";
import { File } from "expo-file-system";

export const contentOf = ({ uri }: DocumentPickerAsset): Pick<Blob, "size" | "arrayBuffer"> =>
  new File(uri);
