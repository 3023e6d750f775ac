import type { Person } from "@festival/shared/contract/people";
import Star from "lucide-react-native/icons/star";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet, View } from "react-native";
import { type Glyph, Icon } from "../../ui/Icon";
import { space, TARGET_SIZE } from "../../ui/metrics";
import { Tag } from "../../ui/Tag";
import { Text } from "../../ui/Text";
import { Touchable, type TouchableProps } from "../../ui/Touchable";
import { useTheme } from "../../ui/use-theme";
import { joinFacts } from "../catalog/festival-text";
import { FriendStack } from "../people/FriendStack";
import { peopleText } from "../people/people-text";
import { blockColors, type Ground, type Outline } from "./block-colors";
import { fitBlock } from "./block-fit";
import { Elapsed } from "./Elapsed";
import type { Block } from "./grid-layout";
import { Sticky } from "./Sticky";
import { BLOCK_GAP, useTextScale } from "./use-grid-scale";

const NOBODY: readonly Person[] = [];
/** Taller than this, a block's top can be out of view while it still fills the screen. */
const STICKY_FROM = 260;
const STICKY_HEIGHT = 150;

interface SetBlockProps extends Omit<TouchableProps, "children" | "style"> {
  block: Block;
  hue: string;
  ground: Ground;
  outline?: Outline;
  caption: string;
  /** Follows the caption, where there is room. */
  note?: string;
  /** More for a screen reader to say, which the block's place in the grid tells the eye. */
  context?: string;
  isLive?: boolean;
  isFollowed?: boolean;
  friends?: readonly Person[];
  /** A word under the caption, such as "Together". A clash brings its own. */
  mark?: { icon: Glyph; label: string };
  /** A second button, in the bottom corner. */
  corner?: { icon: Glyph; text: string; label: string; onPress(): void };
}

/** One set on a time grid. It shows as much as its size has room for. */
export function SetBlock({
  block,
  hue,
  ground,
  outline,
  caption,
  note,
  context,
  isLive,
  isFollowed,
  friends = NOBODY,
  mark: givenMark,
  corner,
  ...touchable
}: SetBlockProps) {
  const { set, left, top, covered } = block;
  const width = block.width - BLOCK_GAP;
  const height = block.height - BLOCK_GAP;
  const textScale = useTextScale();
  const colors = blockColors(useTheme(), hue, set.cancelled ? "faded" : ground, outline);
  const isClash = outline === "clash";
  const mark = isClash ? { icon: TriangleAlert, label: "Clash" } : givenMark;
  const fit = fitBlock(width / textScale, (height - covered) / textScale, {
    note: Boolean(note),
    mark: Boolean(mark),
    friends: friends.length > 0,
    corner: Boolean(corner),
  });
  const markIcon = mark && <Icon icon={mark.icon} size={12} color={colors.mark} />;
  const shownCaption = set.cancelled ? "Cancelled" : caption;
  const captionType = fit.isRoomy ? "caption" : "micro";
  const hasFriends = friends.length > 0;
  const friendsWidth =
    hasFriends && fit.friendsAtTop
      ? (Math.min(friends.length, fit.avatars + 1) + 0.5) * (fit.avatarSize - 2)
      : 0;

  const words = (
    <>
      <View style={[styles.line, { paddingRight: friendsWidth }]}>
        {isFollowed && (
          <View style={styles.star}>
            <Icon icon={Star} size={11} color={colors.star} filled />
          </View>
        )}
        <Text
          variant={fit.isRoomy ? "rowTitle" : "label"}
          color={colors.title}
          struck={set.cancelled}
          numberOfLines={fit.titleLines}
          style={[
            styles.title,
            !fit.isRoomy && styles.tightTitle,
            fit.isNarrow && styles.narrowTitle,
          ]}
        >
          {set.billing}
        </Text>
        {isLive && <Tag label="LIVE" variant="solid" style={styles.live} />}
      </View>
      <View style={[styles.line, styles.centred]}>
        {!fit.markLine && markIcon}
        <Text variant={captionType} color={colors.caption} numberOfLines={1} style={styles.caption}>
          {joinFacts([shownCaption, !fit.noteLine && !fit.isNarrow && note])}
        </Text>
      </View>
      {fit.noteLine && (
        <Text variant={captionType} color={colors.caption} numberOfLines={1} style={styles.caption}>
          {note}
        </Text>
      )}
      {mark && fit.markLine && (
        <View style={[styles.line, styles.centred]}>
          {markIcon}
          <Text variant="micro" color={colors.mark}>
            {mark.label}
          </Text>
        </View>
      )}
    </>
  );

  return (
    <View style={[styles.place, { left, top: top + 1, width, height }]}>
      <Touchable
        aria-label={joinFacts(
          [
            set.billing,
            isLive && "live",
            shownCaption,
            note,
            mark?.label.toLowerCase(),
            context,
            isFollowed && "following",
            hasFriends && `picked by ${peopleText(friends)}`,
          ],
          ", ",
        )}
        {...touchable}
        style={[
          styles.block,
          { backgroundColor: colors.ground, borderColor: colors.border },
          outline === "overlap" && styles.dashed,
          corner && !fit.footRow && styles.besideCorner,
        ]}
      >
        {!set.cancelled && (
          <Elapsed
            shade={colors.elapsed}
            top={top}
            height={height}
            wordsHeight={fit.wordsHeight * textScale}
          />
        )}
        <View style={[styles.stripe, { backgroundColor: colors.stripe }]} />
        {height - covered > STICKY_FROM * textScale ? (
          <Sticky
            axis="y"
            from={top}
            travel={height - covered - STICKY_HEIGHT * textScale}
            style={styles.words}
          >
            {words}
          </Sticky>
        ) : (
          <View style={styles.words}>{words}</View>
        )}
      </Touchable>
      {hasFriends && (
        <View aria-hidden style={[styles.friends, fit.friendsAtTop ? styles.atTop : styles.atFoot]}>
          <FriendStack people={friends} most={fit.avatars} size={fit.avatarSize} />
          {friends.length > fit.avatars && (
            <Text variant="micro" color={colors.caption}>
              +{friends.length - fit.avatars}
            </Text>
          )}
        </View>
      )}
      {corner && (
        <Touchable
          aria-label={corner.label}
          onPress={corner.onPress}
          style={[styles.corner, { bottom: covered }]}
        >
          <Icon icon={corner.icon} size={14} color={colors.action} />
          {fit.cornerText && (
            <Text variant="micro" color={colors.action}>
              {corner.text}
            </Text>
          )}
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: "absolute" },
  block: {
    flex: 1,
    paddingLeft: 10,
    paddingRight: space.xs,
    paddingTop: space.xs,
    borderWidth: 1.5,
    borderRadius: 10,
    overflow: "hidden",
  },
  dashed: { borderStyle: "dashed" },
  besideCorner: { paddingRight: space.xl },
  stripe: { position: "absolute", top: 0, bottom: 0, left: 0, width: 4 },
  words: { gap: 2 },
  line: { flexDirection: "row", gap: space.xs },
  centred: { alignItems: "center" },
  star: { paddingTop: 3 },
  title: { flexShrink: 1 },
  tightTitle: { lineHeight: 17 },
  narrowTitle: { fontSize: 13 },
  live: { alignSelf: "flex-start", paddingVertical: 1, paddingHorizontal: 5 },
  caption: { flexShrink: 1, fontWeight: "400" },
  friends: {
    position: "absolute",
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    pointerEvents: "none",
  },
  atTop: { top: space.xs, right: space.xs },
  atFoot: { bottom: 3, left: 9 },
  corner: {
    position: "absolute",
    right: 0,
    minWidth: TARGET_SIZE,
    height: TARGET_SIZE,
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "flex-end",
    gap: 3,
    padding: 7,
  },
});
