import { type ReactNode, useState } from "react";
import { type NativeScrollEvent, StyleSheet, View } from "react-native";
import { Header } from "../../ui/Header";
import { Screen } from "../../ui/Screen";
import { HueWash } from "./HueWash";
import { Motif } from "./Motif";

const WASH_HEIGHT = 240;
const TITLE_LEAVES_AT = 56;

interface DetailFrameProps {
  title: string;
  hue: string;
  actions?: ReactNode;
  /** The scrolling content, which starts with the large title. */
  children(onScroll: (event: { nativeEvent: NativeScrollEvent }) => void): ReactNode;
}

/** A hue behind the top of the screen. The bar takes the title once the large one has gone. */
export function DetailFrame({ title, hue, actions, children }: DetailFrameProps) {
  const [isScrolled, setScrolled] = useState(false);
  return (
    <Screen>
      <View style={[styles.wash, isScrolled && styles.behindBar]}>
        <HueWash hue={hue} strength={0.36} />
        {!isScrolled && <Motif name={title} hue={hue} size={WASH_HEIGHT} />}
      </View>
      <Header back title={isScrolled ? title : undefined} actions={actions} />
      {children(({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > TITLE_LEAVES_AT))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  wash: { position: "absolute", top: 0, left: 0, right: 0, height: WASH_HEIGHT },
  behindBar: { height: TITLE_LEAVES_AT },
});
