import { createQueue, type Queue } from "@/utils/queue";

// A phone runs one copy of the app.
export const queueAcrossTabs = (_name: string): Queue => createQueue();

export function watchSmallStorage(_onChange: () => void): void {}
