import { getDayOfMonth, type CalendarDate } from '@/lib/dates/calendar-date';
import { DAYS_PER_WEEK } from '@/lib/dates/calendar-month';
import { getDayMarker, type DaySummary, type MarkerDot } from '@/lib/forecast/day-summary';

/** Fractions of the cell width. */
const RING_RADIUS_RATIO = 0.46;
const DOT_RADIUS_RATIO = 0.115;
const DOT_OFFSET_RATIO = 0.53;
const DOT_SPACING_RATIO = 0.28;

export interface MiniMonthGrid {
  cellWidth: number;
  cellHeight: number;
  /** The number of empty cells before the 1st. */
  leadingDayCount: number;
}

/** SVG path data for each color. A path is empty when the month has no such marker. */
type MarkerPaths = Record<MarkerDot | 'overdue' | 'today', string>;

function buildCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${radius.toFixed(2)} ${radius.toFixed(2)} 0 1 0`;
  const diameter = (2 * radius).toFixed(2);
  return `M${(x - radius).toFixed(2)} ${y.toFixed(2)}${arc} ${diameter} 0${arc} -${diameter} 0`;
}

function getCellCenter(date: CalendarDate, grid: MiniMonthGrid): { x: number; y: number } {
  const cellIndex = grid.leadingDayCount + getDayOfMonth(date) - 1;
  return {
    x: ((cellIndex % DAYS_PER_WEEK) + 0.5) * grid.cellWidth,
    y: (Math.floor(cellIndex / DAYS_PER_WEEK) + 0.5) * grid.cellHeight,
  };
}

/** Lists the day numbers in the weekday column at `columnIndex`, from top to bottom. */
export function listColumnDays(
  columnIndex: number,
  dayCount: number,
  grid: MiniMonthGrid,
): number[] {
  const days: number[] = [];
  for (let day = columnIndex - grid.leadingDayCount + 1; day <= dayCount; day += DAYS_PER_WEEK) {
    if (day >= 1) {
      days.push(day);
    }
  }
  return days;
}

/** Combines all markers of a color into one path, so that the view count does not follow the data. */
export function buildMarkerPaths(
  days: readonly DaySummary[],
  grid: MiniMonthGrid,
  today: CalendarDate,
  isCurrentMonth: boolean,
): MarkerPaths {
  const { cellWidth } = grid;
  const paths = { payable: '', receivable: '', paid: '', overdue: '', today: '' };
  for (const day of days) {
    const { x, y } = getCellCenter(day.date, grid);
    const { dots, isOverdue } = getDayMarker(day, today);
    dots.forEach((dot, index) => {
      paths[dot] += buildCirclePath(
        x + (index - (dots.length - 1) / 2) * DOT_SPACING_RATIO * cellWidth,
        y + DOT_OFFSET_RATIO * cellWidth,
        DOT_RADIUS_RATIO * cellWidth,
      );
    });
    if (isOverdue) {
      paths.overdue += buildCirclePath(x, y, RING_RADIUS_RATIO * cellWidth);
    }
  }
  if (isCurrentMonth) {
    const { x, y } = getCellCenter(today, grid);
    paths.today = buildCirclePath(x, y, RING_RADIUS_RATIO * cellWidth);
  }
  return paths;
}
