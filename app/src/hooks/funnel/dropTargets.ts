import { STAGES, type Stage } from '@clinic-crm/core/model';

export interface Point {
  x: number;
  y: number;
}

export interface Rect extends Point {
  width: number;
  height: number;
}

/** Where things are on the screen during a drag. */
export interface DropGeometry {
  board: Rect;
  scrollX: number;
  /** Where the first column starts inside the scrolled board, and the step to the next one. */
  columns: { start: number; stride: number };
  tray?: Rect;
  slots: Partial<Record<Stage, Rect>>;
}

/** The gaps between the tray's slots belong to their neighbours. */
const SLOT_REACH = 4;
const EDGE_WIDTH = 44;
/** Points per millisecond, at the very edge. */
const TOP_SPEED = 0.7;

const isInside = ({ x, y }: Point, rect: Rect | undefined, reach = 0) =>
  rect !== undefined &&
  x >= rect.x - reach &&
  x <= rect.x + rect.width + reach &&
  y >= rect.y - reach &&
  y <= rect.y + rect.height + reach;

const isOverColumns = (point: Point, { board, tray }: DropGeometry) =>
  isInside(point, board) && !isInside(point, tray);

export function stageAt(point: Point, geometry: DropGeometry): Stage | null {
  const { board, scrollX, columns, slots } = geometry;
  if (!isOverColumns(point, geometry)) {
    return STAGES.find(stage => isInside(point, slots[stage], SLOT_REACH)) ?? null;
  }
  const index = Math.floor((point.x - board.x + scrollX - columns.start) / columns.stride);
  return STAGES[Math.min(Math.max(index, 0), STAGES.length - 1)] ?? null;
}

/** How fast the board scrolls under a finger that is held near its edge; negative is leftward. */
export function edgeSpeed(point: Point, geometry: DropGeometry): number {
  if (!isOverColumns(point, geometry)) return 0;
  const fromLeft = point.x - geometry.board.x;
  const fromRight = geometry.board.width - fromLeft;
  const depth = (distance: number) => Math.max(0, 1 - distance / EDGE_WIDTH);
  return (depth(fromRight) - depth(fromLeft)) * TOP_SPEED;
}
