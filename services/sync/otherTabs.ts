import { createQueue } from "@/utils/queue";

// A phone runs one copy of the app.
export const exclusively = createQueue();

export function watchSmallStorage(_onChange: () => void): void {}
