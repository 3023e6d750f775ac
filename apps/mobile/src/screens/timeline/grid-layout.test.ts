import { formatTime } from "@festival/shared/time/format";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { hoursBetween } from "./axis";
import { scrollFor } from "./grid-focus";
import { blocksIn, columnsIn, layOutGrid } from "./grid-layout";

const SCALE = {
  roomWidth: 330,
  laneWidth: 124,
  widestBlock: 330,
  shortestBlock: 47,
  pointsPerMinute: 2,
};
const NOON = Date.parse("2027-07-02T12:00Z");
const at = (minutes) => new Date(NOON + minutes * 60_000).toISOString();
const slot = (id, from, minutes) => ({ id, startsAt: at(from), endsAt: at(from + minutes) });
const layOut = (columns, zone = "UTC") => layOutGrid(columns, zone, SCALE);
const hourLabels = ({ axis, height }) =>
  hoursBetween(axis, 0, height).map((ms) => formatTime(ms, axis.timezone));
const touches = (a, b) =>
  a.left + 0.01 < b.left + b.width &&
  b.left + 0.01 < a.left + a.width &&
  a.top + 0.01 < b.top + b.height &&
  b.top + 0.01 < a.top + a.height;

const manyStages = (count) =>
  Array.from({ length: count }, (_, stage) => ({
    id: `stage ${stage}`,
    sets: Array.from({ length: 20 }, (_, hour) => slot(`${stage}.${hour}`, hour * 60, 50)),
  }));

describe("the grid's layout", () => {
  it("puts clashing sets side by side, and gives the others the whole width", () => {
    const sets = [slot("a", 0, 60), slot("b", 60, 120), slot("c", 90, 60)];
    const { blocks } = layOut([{ id: "me", sets }]).columns[0];
    expect(blocks.map(({ left, width, height }) => [left, width, height])).toEqual([
      [0, 330, 120],
      [0, 165, 240],
      [165, 165, 120],
    ]);
  });

  it("stacks a person's clashing sets, so that friends' columns stay on the screen", () => {
    const mine = [slot("a", 0, 120), slot("b", 45, 60)];
    const columns = [mine, [slot("c", 0, 60)], [slot("d", 0, 60)]].map((sets, id) => ({
      id,
      sets,
    }));
    const layout = layOutGrid(columns, "UTC", { ...SCALE, stacks: true });
    expect(layout.width).toBe(SCALE.roomWidth);
    expect(layout.columns[0].blocks).toMatchObject([
      { left: 0, width: 110, covered: 150 },
      { left: 10, width: 100, covered: 0 },
    ]);
  });

  it("leaves the top of every stacked set large enough to tap", () => {
    const slots = fc.array(fc.tuple(fc.nat(300), fc.integer({ min: 1, max: 200 })), {
      minLength: 1,
    });
    fc.assert(
      fc.property(slots, (times) => {
        const sets = times
          .sort(([a], [b]) => a - b)
          .map(([from, minutes], id) => slot(id, from, minutes));
        const { blocks } = layOutGrid([{ id: "me", sets }], "UTC", { ...SCALE, stacks: true })
          .columns[0];
        const tops = blocks.map((block) => ({ ...block, height: block.height - block.covered }));
        for (const [index, top] of tops.entries()) {
          expect(top.height).toBeGreaterThan(SCALE.shortestBlock - 0.01);
          expect(blocks.slice(index + 1).filter((later) => touches(top, later))).toEqual([]);
        }
      }),
      { seed: 8 },
    );
  });

  it("leaves every set large enough to tap, uncovered, and drawn when it is in view", () => {
    const slots = fc.array(fc.tuple(fc.nat(900), fc.integer({ min: 1, max: 400 })), {
      minLength: 1,
      maxLength: 25,
    });
    const stages = fc.array(slots, { minLength: 1, maxLength: 5 });
    fc.assert(
      fc.property(stages, fc.nat(1500), fc.nat(2000), (given, left, top) => {
        const layout = layOut(
          given.map((times, stage) => ({
            id: `${stage}`,
            sets: times
              .sort((a, b) => a[0] - b[0])
              .map(([from, minutes], n) => slot(`${stage}.${n}`, from, minutes)),
          })),
        );
        const blocks = layout.columns.flatMap((column) => column.blocks);
        const isSound = (block) =>
          Math.min(block.width, block.height) > 46.9 &&
          block.left + block.width < layout.width + 0.01 &&
          block.top + block.height < layout.height &&
          blocks.every((other) => other === block || !touches(block, other));
        expect(blocks).toHaveLength(given.flat().length);
        expect(blocks.filter((block) => !isSound(block))).toEqual([]);

        const area = { left, top, width: 330, height: 600 };
        const drawn = columnsIn(layout, area).flatMap((column) => blocksIn(column, area));
        expect(blocks.filter((block) => touches(block, area) && !drawn.includes(block))).toEqual(
          [],
        );
      }),
      { seed: 7, numRuns: 150 },
    );
  });

  it("draws as many blocks for 96 stages as for 5", () => {
    const area = { left: 0, top: 0, width: 500, height: 900 };
    const drawnOf = (stages) =>
      columnsIn(layOut(manyStages(stages)), area).flatMap((column) => blocksIn(column, area));
    expect(drawnOf(96)).toEqual(drawnOf(5));
  });

  it("marks the zone's own hours, also off the full hour and when the clocks go back", () => {
    const india = layOut([{ id: "a", sets: [slot("a", 0, 60)] }], "Asia/Kolkata");
    expect(hourLabels(india)).toEqual(["17:00", "18:00", "19:00"]);

    const night = {
      id: "a",
      startsAt: "2027-10-30T23:30:00.000Z",
      endsAt: "2027-10-31T02:30:00.000Z",
    };
    const autumn = layOut([{ id: "a", sets: [night] }], "Europe/Amsterdam");
    expect(hourLabels(autumn)).toEqual(["01:00", "02:00", "02:00", "03:00", "04:00"]);
    expect(autumn.columns[0].blocks[0].height).toBe(180 * SCALE.pointsPerMinute);
  });
});

describe("where the grid opens", () => {
  const layout = layOut(manyStages(96));

  it("brings a set into view, on the last stage too", () => {
    for (const setId of ["0.0", "40.12", "95.19"]) {
      const { x, y } = scrollFor(layout, { setId }, 330);
      const block = layout.columns
        .flatMap(({ blocks }) => blocks)
        .find(({ set }) => set.id === setId);
      expect(block.left).toBeGreaterThanOrEqual(x);
      expect(block.left + block.width).toBeLessThanOrEqual(x + 330);
      expect(block.top - y).toBeGreaterThanOrEqual(0);
      expect(block.top - y).toBeLessThan(200);
    }
  });

  it("skips hours in which only far stages play", () => {
    const late = ["a", "b", "c"].map((id) => ({ id, sets: [slot(id, 360, 60)] }));
    const withYoga = layOut([...late, { id: "yoga", sets: [slot("yoga", 0, 60)] }]);
    const firstTop = withYoga.columns[0].blocks[0].top;
    expect(firstTop - scrollFor(withYoga, {}, 330).y).toBe(24);
    expect(scrollFor(withYoga, { columnId: "yoga" }, 330)).toEqual({ x: 4 * 124 - 330, y: 0 });
  });
});
