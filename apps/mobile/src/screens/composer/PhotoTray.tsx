import { LIMITS } from "@festival/shared/limits";
import { Image } from "expo-image";
import Camera from "lucide-react-native/icons/camera";
import ImagePlus from "lucide-react-native/icons/image-plus";
import X from "lucide-react-native/icons/x";
import { useEffect, useState } from "react";
import { ActivityIndicator, AppState, Linking, StyleSheet, View } from "react-native";
import type { PhotoSource } from "../../device/photos/photo-picker";
import { photoPicker } from "../../device/photos/picker";
import type { LocalPhoto } from "../../offline/photos/photo-folder";
import { Banner } from "../../ui/Banner";
import { type Glyph, Icon } from "../../ui/Icon";
import { radius, space, TARGET_SIZE } from "../../ui/metrics";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { showToast } from "../../ui/toast";
import { useTheme } from "../../ui/use-theme";

const OPEN_SETTINGS = { label: "Settings", onPress: () => Linking.openSettings() };

/** Asked again on foreground, since the way to change it leads through the system's settings. */
function usePhotosDenied() {
  const [isDenied, setDenied] = useState(false);
  useEffect(() => {
    const check = () => photoPicker.isDenied().then(setDenied, () => {});
    check();
    const foreground = AppState.addEventListener(
      "change",
      (state) => state === "active" && check(),
    );
    return () => foreground.remove();
  }, []);
  return [isDenied, setDenied] as const;
}

interface PhotoTrayProps {
  photos: readonly LocalPhoto[];
  onAdd(photos: LocalPhoto[]): void;
  onRemove(photo: LocalPhoto): void;
  isPicking: boolean;
  setPicking(isPicking: boolean): void;
}

export function PhotoTray({ photos, onAdd, onRemove, isPicking, setPicking }: PhotoTrayProps) {
  const { colors } = useTheme();
  const [isDenied, setDenied] = usePhotosDenied();
  const [refusals, setRefusals] = useState<string[]>([]);
  const room = LIMITS.photosPerPost - photos.length;

  async function pick(source: PhotoSource) {
    setPicking(true);
    const picked = await photoPicker
      .pick(source, room)
      .catch(() => ({ photos: [], refusals: ["Those photos couldn't be opened. Try again."] }));
    setPicking(false);
    if (picked !== "denied") {
      onAdd(picked.photos);
      setRefusals(picked.refusals);
    } else if (source === "library") setDenied(true);
    else showToast("Camera access is off", { action: OPEN_SETTINGS });
  }

  const canAdd = room > 0 && !isPicking && !isDenied;
  return (
    <>
      {(photos.length > 0 || !isDenied) && (
        <View style={styles.tray}>
          {photos.map((photo, position) => (
            <View key={photo.uri} style={styles.tile}>
              <Image
                source={{ uri: photo.uri }}
                accessibilityLabel=""
                contentFit="cover"
                style={StyleSheet.absoluteFill}
              />
              <Touchable
                aria-label={`Remove photo ${position + 1}`}
                style={styles.remove}
                onPress={() => onRemove(photo)}
              >
                <View style={[styles.cross, { backgroundColor: colors.card }]}>
                  <Icon icon={X} size={14} />
                </View>
              </Touchable>
            </View>
          ))}
          {isPicking && (
            <View style={[styles.tile, { backgroundColor: colors.raised }]}>
              <ActivityIndicator aria-label="Preparing photos" color={colors.quiet} />
            </View>
          )}
          {canAdd && <AddTile icon={ImagePlus} label="Photos" onPress={() => pick("library")} />}
          {canAdd && photoPicker.hasCamera && (
            <AddTile icon={Camera} label="Camera" onPress={() => pick("camera")} />
          )}
        </View>
      )}
      {isDenied && (
        <Banner message="Photo access is off, so this post is text only." action={OPEN_SETTINGS} />
      )}
      {refusals.length > 0 && (
        <Banner tone="danger" message={refusals.join("\n")} onDismiss={() => setRefusals([])} />
      )}
    </>
  );
}

function AddTile({ icon, label, onPress }: { icon: Glyph; label: string; onPress(): void }) {
  const { colors } = useTheme();
  return (
    <Touchable
      onPress={onPress}
      style={[styles.tile, styles.add, { borderColor: colors.fieldOutline }]}
    >
      <Icon icon={icon} tone="accent" />
      <Text variant="micro" tone="quiet" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tray: { flexDirection: "row", flexWrap: "wrap", columnGap: "2%", rowGap: space.sm },
  tile: {
    width: "23.4%",
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    borderRadius: radius.control,
    overflow: "hidden",
  },
  add: { borderWidth: 1, borderStyle: "dashed" },
  remove: {
    position: "absolute",
    top: 0,
    right: 0,
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    alignItems: "flex-end",
    padding: space.xs,
  },
  cross: { padding: space.xs, borderRadius: radius.pill },
});
