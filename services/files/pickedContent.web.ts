import type { DocumentPickerAsset } from "expo-document-picker";

export const contentOf = ({ file }: DocumentPickerAsset): Blob => file as Blob;
