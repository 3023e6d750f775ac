type Capture = typeof import("react-native-view-shot").captureRef;

/** The web version brings a page renderer of 200 KB with it. */
export const captureRef: Capture = async (view, options) =>
  (await import("react-native-view-shot")).captureRef(view, options);
