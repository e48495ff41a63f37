import { scaleLinear } from 'd3-scale';
import { useState } from 'react';

export const TIME_AXIS_HEIGHT = 20;

const VALUE_TICKS = 4;
const DIGIT_WIDTH = 6.2;
const LABEL_GAP = 8;

/** The width of the view that is given `onLayout`. It is zero until that view has been laid out. */
export function useWidth() {
  const [width, setWidth] = useState(0);
  return [width, ({ nativeEvent }) => setWidth((before) => nativeEvent.layout.width || before)];
}

/** From a point's index to the middle of its slot. Closed hours and days take no room. */
export const slotScale = (slots, width) => scaleLinear([-0.5, slots - 0.5], [0, width]);

/** The same for a line, which runs from edge to edge however few its points. */
export const pointScale = (count, width) => scaleLinear([0, count - 1], [0, width]);

export const widthOf = (x) => x.range()[1];

/** From a value to its height. A series flatter than `leastSpan` is centred. */
export function valueScale(values, top, bottom, leastSpan = 0) {
  const known = values.filter((value) => value !== null);
  const [least, most] = known.length > 0 ? [Math.min(...known), Math.max(...known)] : [0, 0];
  const span = Math.max(most - least, leastSpan) || Math.abs(most) / 50 || 2;
  const margin = (span - (most - least)) / 2;
  return scaleLinear([least - margin, most + margin], [bottom, top]);
}

/** Round values to label a scale with, as `[{value, label}]`, and the width that they need. */
export function valueTicks(y, format) {
  const createTicks = (count) => y.ticks(count).map((value) => ({ value, label: format(value) }));
  const hasDuplicateLabels = (ticks) =>
    new Set(ticks.map(({ label }) => label)).size < ticks.length;
  let count = VALUE_TICKS;
  // In a narrow range, adjacent values can round to the same label.
  while (count > 1 && hasDuplicateLabels(createTicks(count))) count -= 1;
  const ticks = createTicks(count);
  const longest = Math.max(0, ...ticks.map(({ label }) => label.length));
  return { ticks, gutter: longest * DIGIT_WIDTH + LABEL_GAP };
}

/** The colour's name for a series that went from one value to another. */
export function trendColor(from, to) {
  if (Number(from) === Number(to)) return 'grey';
  return Number(to) > Number(from) ? 'green' : 'red';
}
