import type { ShownNotification } from "../device/notifier";

/** How news from the server reaches this device. A hosted push service could stand behind it. */
export interface PushGateway {
  /** Starts delivery, and records the device on the server as soon as it can be reached. */
  register(token: string): void;
  /** Stops delivery, and has the server forget the device. */
  unregister(): Promise<void>;
  /** `wasShown` is false when the system would not show it, as when permission is denied. */
  onReceive(handler: (push: ShownNotification, wasShown: boolean) => void): () => void;
}
