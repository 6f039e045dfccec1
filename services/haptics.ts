import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

// A device without a motor refuses, and that is no reason to trouble the user.
const ignore = (): void => undefined;

export const feelSuccess = (): void =>
  void notificationAsync(NotificationFeedbackType.Success).catch(ignore);

export const feelTick = (): void => void selectionAsync().catch(ignore);
