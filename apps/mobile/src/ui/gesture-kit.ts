// All that the app takes from the libraries built on Reanimated. With one way in, the web build
// keeps them in one chunk; a second would move them into the first load.
export { BottomSheetView, default as BottomSheet } from "@gorhom/bottom-sheet";
export { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
export { fitContainer, Gallery, type GalleryRefType } from "react-native-zoom-toolkit";
