import { createLocalLocks } from "@/utils/locks";

// A phone runs one copy of the app.
export const locks = createLocalLocks();
