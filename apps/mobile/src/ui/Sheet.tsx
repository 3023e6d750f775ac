import X from "lucide-react-native/icons/x";
import { type ReactNode, type Ref, useEffect, useRef, useState } from "react";
import {
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { BottomSheet as BottomSheetHandle } from "./gesture-kit";
import { IconButton } from "./IconButton";
import { KeyboardAvoidingView } from "./keyboard";
import { COLUMN_WIDTH, radius, space } from "./metrics";
import { Text } from "./Text";
import { ToastHost } from "./ToastHost";
import { useBrowserBack } from "./use-browser-back";
import { type GestureKit, useGestureKit } from "./use-gesture-kit";
import { useTheme } from "./use-theme";

const SLIDE = { duration: 220 };
const HANDLE_HEIGHT = 20;

// A browser scrolls an `overflow: hidden` box to a field that takes focus while the sheet slides in,
// and the title stays cut off. A detached sheet has no such box, and `clip` cannot be scrolled.
const IS_WEB = Platform.OS === "web";
const CLIPPED = { overflow: "clip" as ViewStyle["overflow"] };

interface SheetProps {
  open: boolean;
  /** The user asked to close it. It stays until `open` is false. */
  onClose(): void;
  /** It has left the screen, so another dialog can open. */
  onClosed?(): void;
  title: string;
  /** Beside the title, such as a "Clear" text button. */
  action?: ReactNode;
  /** Stays in view under the content. */
  footer?: ReactNode;
  /** Nearly the whole screen, whatever the content. */
  tall?: boolean;
  /** False for content that scrolls itself, such as a list; give that `tall` too. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Leaves the side margins to the children, as for `ListRow`s. */
  flush?: boolean;
  children: ReactNode;
}

export function Sheet(props: SheetProps) {
  const { open, onClose } = props;
  useBrowserBack(open, onClose);
  // What it last showed stays while it slides away, though the caller has moved on.
  const shown = useRef(props);
  if (open) shown.current = props;
  const [isMounted, setMounted] = useState(open);
  if (open && !isMounted) setMounted(true);

  useEffect(() => {
    if (open || !isMounted) return;
    const timer = setTimeout(() => setMounted(false), SLIDE.duration);
    return () => clearTimeout(timer);
  }, [open, isMounted]);

  const onClosed = useRef(props.onClosed);
  onClosed.current = props.onClosed;
  useEffect(() => (isMounted ? () => onClosed.current?.() : undefined), [isMounted]);

  if (!isMounted) return null;
  return <SheetDialog {...shown.current} open={open} onClose={onClose} />;
}

function SheetDialog(props: SheetProps) {
  const kit = useGestureKit();
  if (!kit) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <SheetPanel {...props} kit={kit} />
      <ToastHost />
    </Modal>
  );
}

function SheetPanel({
  open,
  onClose,
  title,
  action,
  footer,
  tall,
  scroll = true,
  scrollRef,
  flush,
  children,
  kit: { BottomSheet, BottomSheetView, GestureHandlerRootView },
}: SheetProps & { kit: GestureKit }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheetHandle>(null);
  const [roomHeight, setRoomHeight] = useState(useWindowDimensions().height);
  const [dragsAway, setDragsAway] = useState(0);
  const maxHeight = roomHeight - insets.top - space.xxl - HANDLE_HEIGHT;

  // Runs after a drag too, to bring the sheet back if the caller keeps it open.
  useEffect(() => {
    if (!open) sheet.current?.close();
    else if (dragsAway > 0) sheet.current?.expand();
  }, [open, dragsAway]);

  const margins = !flush && styles.margins;
  return (
    <GestureHandlerRootView style={[styles.fill, open && { backgroundColor: colors.scrim }]}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        <View
          style={[styles.room, IS_WEB && CLIPPED]}
          onLayout={({ nativeEvent }) => setRoomHeight(nativeEvent.layout.height)}
        >
          <BottomSheet
            ref={sheet}
            animationConfigs={SLIDE}
            detached={IS_WEB}
            enableOverDrag={!IS_WEB}
            enablePanDownToClose
            enableContentPanningGesture={false}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            backgroundComponent={null}
            handleComponent={Handle}
            style={[styles.sheet, { backgroundColor: colors.card }]}
            onClose={() => {
              if (!open) return;
              onClose();
              setDragsAway(dragsAway + 1);
            }}
          >
            <BottomSheetView>
              <View
                style={[{ maxHeight, paddingBottom: insets.bottom }, tall && { height: maxHeight }]}
              >
                <View style={styles.heading}>
                  <Text variant="heading" numberOfLines={2} style={styles.fill}>
                    {title}
                  </Text>
                  {action}
                  <IconButton icon={X} label="Close" tone="quiet" size={20} onPress={onClose} />
                </View>
                {scroll ? (
                  <ScrollView
                    ref={scrollRef}
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={[styles.scrolled, margins]}
                  >
                    {children}
                  </ScrollView>
                ) : (
                  <View style={[styles.unscrolled, margins]}>{children}</View>
                )}
                {footer ? <View style={styles.footer}>{footer}</View> : null}
              </View>
            </BottomSheetView>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

function Handle() {
  const { colors } = useTheme();
  return (
    <View style={styles.handle}>
      <View style={[styles.grip, { backgroundColor: colors.outline }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    flex: 1,
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    alignSelf: "center",
    pointerEvents: "box-none",
  },
  room: { flex: 1, pointerEvents: "box-none" },
  sheet: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  handle: { height: HANDLE_HEIGHT, alignItems: "center", justifyContent: "center" },
  grip: { width: 36, height: 4, borderRadius: radius.pill },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  scrolled: { paddingBottom: space.lg },
  unscrolled: { flexGrow: 1, flexShrink: 1 },
  margins: { gap: space.md, paddingHorizontal: space.lg },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});
