import type { ComponentType } from "react";
import { onDemand } from "../../lib/on-demand";

const { useModule: useScreens } = onDemand(() => import("./editor-screens"));

/** Few people are editors, so their screens load when the first of them is opened. */
export function editorRoute(name: keyof typeof import("./editor-screens")): ComponentType {
  return function EditorRoute() {
    const Screen = useScreens()?.[name];
    return Screen && <Screen />;
  };
}
