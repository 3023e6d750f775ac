import type { Accent } from "../ui/theme";

/** Where the app's icon shows: the home screen, or the browser's tab. */
export interface Launcher {
  canChangeIcon(): boolean;
  closesApp: boolean;
  changeIcon(icon: Accent): Promise<void>;
  /** At start-up. A phone remembers the icon by itself. */
  restoreIcon(icon: Accent): void;
}
