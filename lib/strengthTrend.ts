const AVERAGE_DAY_COUNT = 7;

export interface DayTotal {
  epochDay: number;
  urgeCount: number;
  strengthSum: number;
}

export interface TrendPoint {
  epochDay: number;
  /** Mean strength of all urges on this day and the six before, rounded to one decimal. */
  average: number;
}

/**
 * Returns the moving average of each day up to `today` or the last urge, whichever is later, in
 * date order. A day whose seven-day span holds no urge has no point.
 */
export function getMovingAverages(dayTotals: DayTotal[], today: number): TrendPoint[] {
  const sortedTotals = [...dayTotals].sort((a, b) => a.epochDay - b.epochDay);
  const lastDay = Math.max(today, sortedTotals.at(-1)?.epochDay ?? today);
  const spanTotals = new Map<number, DayTotal>();
  for (const dayTotal of sortedTotals) {
    const lastSpanDay = Math.min(lastDay, dayTotal.epochDay + AVERAGE_DAY_COUNT - 1);
    for (let epochDay = dayTotal.epochDay; epochDay <= lastSpanDay; epochDay += 1) {
      const spanTotal = spanTotals.get(epochDay) ?? { epochDay, urgeCount: 0, strengthSum: 0 };
      spanTotal.urgeCount += dayTotal.urgeCount;
      spanTotal.strengthSum += dayTotal.strengthSum;
      spanTotals.set(epochDay, spanTotal);
    }
  }
  return [...spanTotals.values()].map(({ epochDay, urgeCount, strengthSum }) => ({
    epochDay,
    average: Math.round((10 * strengthSum) / urgeCount) / 10,
  }));
}

/**
 * Splits `points` at every gap and thins them to about `targetPointCount`. Each segment keeps both
 * of its ends, so thinning neither hides nor widens a gap.
 */
export function getTrendSegments(points: TrendPoint[], targetPointCount: number): TrendPoint[][] {
  const stride = Math.ceil(points.length / targetPointCount);
  const segments: TrendPoint[][] = [];
  points.forEach((point, index) => {
    const isSegmentStart = points[index - 1]?.epochDay !== point.epochDay - 1;
    const isSegmentEnd = points[index + 1]?.epochDay !== point.epochDay + 1;
    if (isSegmentStart) segments.push([point]);
    else if (isSegmentEnd || index % stride === 0) segments.at(-1)?.push(point);
  });
  return segments;
}

/** Returns the point closest to `epochDay`. `points` must not be empty. */
export function findNearestPoint(points: TrendPoint[], epochDay: number): TrendPoint {
  const getDistance = (point: TrendPoint): number => Math.abs(point.epochDay - epochDay);
  return points.reduce((nearest, point) =>
    getDistance(point) < getDistance(nearest) ? point : nearest,
  );
}
