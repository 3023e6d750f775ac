import { showToast } from "../../ui/toast";

/** For a write to the outbox, which fails only when the device's storage is full. */
export const orToast = (saving: Promise<void>): Promise<boolean> =>
  saving.then(
    () => true,
    (error: Error) => {
      showToast(error.message, { tone: "danger" });
      return false;
    },
  );
