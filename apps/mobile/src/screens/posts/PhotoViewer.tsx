import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import X from "lucide-react-native/icons/x";
import { useRef, useState } from "react";
import { Modal, StatusBar, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { GalleryRefType } from "../../ui/gesture-kit";
import { IconButton } from "../../ui/IconButton";
import { radius, space } from "../../ui/metrics";
import { Text } from "../../ui/Text";
import { createTheme } from "../../ui/theme";
import { useBrowserBack } from "../../ui/use-browser-back";
import { useGestureKit } from "../../ui/use-gesture-kit";
import { ThemeContext } from "../../ui/use-theme";
import { PostPhoto, type ShownPhoto } from "./PostPhoto";

/** Photos are looked at in the dark, whatever the theme. */
const DARKROOM = createTheme("dark", "amber");

interface PhotoViewerProps {
  photos: readonly ShownPhoto[];
  first: number;
  onClose(): void;
}

/** Full screen: swipe between photos, pinch or double-tap to zoom, and swipe down to close. */
export function PhotoViewer({ photos, first, onClose }: PhotoViewerProps) {
  const screen = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const gallery = useRef<GalleryRefType>(null);
  const [position, setPosition] = useState(first);
  useBrowserBack(true, onClose);
  const kit = useGestureKit();
  if (!kit) return null;
  const { fitContainer, Gallery, GestureHandlerRootView } = kit;

  function step(by: number) {
    const next = (position + by + photos.length) % photos.length;
    gallery.current?.setIndex(next);
    setPosition(next);
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Photos"
      onRequestClose={onClose}
    >
      <ThemeContext value={DARKROOM}>
        <StatusBar barStyle="light-content" />
        <GestureHandlerRootView style={styles.room}>
          <Gallery
            ref={gallery}
            data={[...photos]}
            initialIndex={first}
            gap={space.lg}
            maxScale={4}
            onIndexChange={setPosition}
            onSwipe={(direction) => (direction === "down" || direction === "up") && onClose()}
            renderItem={(photo) => (
              <View style={fitContainer(photo.width / photo.height, screen)}>
                <PostPhoto photo={photo} size="full" />
              </View>
            )}
          />
          <IconButton
            icon={X}
            label="Close"
            style={[styles.control, styles.close, { top: insets.top + space.md }]}
            onPress={onClose}
          />
          {photos.length > 1 && (
            <View style={[styles.control, styles.pager, { bottom: insets.bottom + space.lg }]}>
              <IconButton icon={ChevronLeft} label="Previous photo" onPress={() => step(-1)} />
              <Text variant="label" aria-live="polite">
                {position + 1} of {photos.length}
              </Text>
              <IconButton icon={ChevronRight} label="Next photo" onPress={() => step(1)} />
            </View>
          )}
        </GestureHandlerRootView>
      </ThemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, backgroundColor: DARKROOM.colors.page },
  control: {
    position: "absolute",
    borderRadius: radius.pill,
    backgroundColor: DARKROOM.colors.raised,
  },
  close: { right: space.md },
  pager: { alignSelf: "center", flexDirection: "row", alignItems: "center" },
});
