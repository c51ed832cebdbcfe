export const PLOT_HEIGHT = 116;
export const AXIS_WIDTH = 38;

const MAX_FITTED_BUCKET_COUNT = 12;
/** The half bucket at the edge shows that the chart scrolls. */
const SCROLLING_VISIBLE_BUCKET_COUNT = 5.5;

export interface PlotLayout {
  bucketWidth: number;
  isScrollable: boolean;
}

export function calculatePlotLayout(
  plotWidth: number,
  bucketCount: number,
): PlotLayout {
  const isScrollable = bucketCount > MAX_FITTED_BUCKET_COUNT;
  const visibleCount = isScrollable
    ? SCROLLING_VISIBLE_BUCKET_COUNT
    : bucketCount;
  return { bucketWidth: plotWidth / visibleCount, isScrollable };
}
