import { Fragment, type ReactNode, useEffect, useMemo } from "react";
import { Animated, StyleSheet, View } from "react-native";
import { space } from "../../ui/metrics";
import { useTheme } from "../../ui/use-theme";
import { hoursBetween, isOnAxis, offsetOf } from "./axis";
import { NowOffsetContext } from "./Elapsed";
import type { GridFocus } from "./grid-focus";
import { type Block, blocksIn, type Column, columnsIn, type GridLayout } from "./grid-layout";
import { Sticky } from "./Sticky";
import { TimeGutter } from "./TimeGutter";
import { BLOCK_GAP, useGridRoom, useTextScale } from "./use-grid-scale";
import { ScrolledContext, useGridScroll } from "./use-grid-scroll";

const HEADING_HEIGHT = 44;
const HEADING_WIDTH = 180;

interface TimeGridProps {
  layout: GridLayout;
  /** The grid opens here, and goes here whenever this is a new object. */
  focus: GridFocus;
  nowMs: number;
  renderBlock(block: Block): ReactNode;
  renderHeading?(column: Column): ReactNode;
  /** Told which column is at the left edge. */
  onColumnInView?(columnId: string): void;
}

/** Columns of sets down a time axis. It draws only what is near the screen, however large it is. */
export function TimeGrid(props: TimeGridProps) {
  const { layout, focus, nowMs, renderBlock, renderHeading, onColumnInView } = props;
  const { axis, width, height } = layout;
  const { colors } = useTheme();
  const { gutterWidth, roomWidth } = useGridRoom();
  const textScale = useTextScale();
  const { scrolled, drawn, across, down } = useGridScroll(layout, focus);
  const headingShift = useMemo(() => Animated.multiply(scrolled.x, -1), [scrolled]);

  const columns = columnsIn(layout, drawn);
  const hours = hoursBetween(axis, drawn.top, drawn.top + drawn.height);
  const showsNow = isOnAxis(axis, nowMs);
  const lineLeft = Math.max(0, drawn.left);
  const lineSpan = { left: lineLeft, width: Math.min(drawn.width, width - lineLeft) };

  const leftEdge = drawn.left + (drawn.width - roomWidth) / 2 + 1;
  const leftmostId = columns.find((column) => column.left + column.width > leftEdge)?.id;
  useEffect(() => {
    if (leftmostId) onColumnInView?.(leftmostId);
  }, [leftmostId, onColumnInView]);

  function heading(column: Column) {
    const labelWidth = Math.min(column.width - BLOCK_GAP, HEADING_WIDTH * textScale);
    const travel = column.width - BLOCK_GAP - labelWidth;
    const style = [styles.heading, { left: column.left, width: labelWidth }];
    return travel > 0 ? (
      <Sticky key={column.id} axis="x" from={column.left} travel={travel} style={style}>
        {renderHeading?.(column)}
      </Sticky>
    ) : (
      <View key={column.id} style={style}>
        {renderHeading?.(column)}
      </View>
    );
  }

  return (
    <ScrolledContext value={scrolled}>
      {renderHeading && (
        <View style={[styles.headings, { borderColor: colors.border }]}>
          <View style={[styles.clipped, { marginLeft: gutterWidth }]}>
            <Animated.View
              style={{
                height: HEADING_HEIGHT * textScale,
                transform: [{ translateX: headingShift }],
              }}
            >
              {columns.map(heading)}
            </Animated.View>
          </View>
        </View>
      )}
      <Animated.ScrollView {...down} testID="grid-down" style={styles.fill}>
        <View style={[styles.row, { height }]}>
          <TimeGutter axis={axis} hours={hours} nowMs={showsNow ? nowMs : undefined} />
          <Animated.ScrollView
            {...across}
            horizontal
            testID="grid-across"
            showsHorizontalScrollIndicator={false}
            scrollEnabled={width > roomWidth + 1}
            style={styles.fill}
          >
            <View style={{ width: width + space.sm, height }}>
              {hours.map((ms) => (
                <View
                  key={ms}
                  style={[
                    styles.hourLine,
                    lineSpan,
                    { top: offsetOf(axis, ms), backgroundColor: colors.border },
                  ]}
                />
              ))}
              {showsNow && (
                <View
                  style={[
                    styles.nowLine,
                    lineSpan,
                    { top: offsetOf(axis, nowMs) - 1, backgroundColor: colors.accent },
                  ]}
                />
              )}
              <NowOffsetContext value={showsNow ? offsetOf(axis, nowMs) : null}>
                {columns.map((column) => (
                  <Fragment key={column.id}>
                    {blocksIn(column, drawn).map((block) => (
                      <Fragment key={block.set.id}>{renderBlock(block)}</Fragment>
                    ))}
                  </Fragment>
                ))}
              </NowOffsetContext>
            </View>
          </Animated.ScrollView>
        </View>
      </Animated.ScrollView>
    </ScrolledContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row" },
  headings: { borderBottomWidth: 1 },
  clipped: { overflow: "hidden" },
  heading: { position: "absolute", top: 0, bottom: 0, justifyContent: "center" },
  hourLine: { position: "absolute", height: 1 },
  nowLine: { position: "absolute", height: 2, pointerEvents: "none" },
});
