import type { Stage } from '@clinic-crm/core/model';
import type { ScrollView, View } from 'react-native';

import type { VisibleLead } from '@/services/replica';
import { haptics } from '@/utils/haptics';

import { edgeSpeed, stageAt, type DropGeometry, type Point, type Rect } from './dropTargets';

export interface Drag {
  /** As it was when lifted, which is the version that the move is made against. */
  lead: VisibleLead;
  /** Where the finger holds the card. */
  grip: Point;
  over: Stage | null;
}

/** A finger that rests on a card still trembles; within this distance it has aimed at nothing. */
const REST_RADIUS = 12;
/** A mouse's release at the end of a drag also counts as a click on the card. */
const CLICK_ECHO_MS = 250;

const measure = (view: View | null, keep: (rect: Rect) => void) =>
  view?.measureInWindow((x, y, width, height) => keep({ x, y, width, height }));

/**
 * One board's drag. It lives outside React so that a moving finger renders nothing: components
 * subscribe to the few things that change, such as the stage under the finger.
 */
export class DragController {
  readonly geometry: DropGeometry = {
    board: { x: 0, y: 0, width: 0, height: 0 },
    scrollX: 0,
    columns: { start: 0, stride: 1 },
    slots: {},
  };
  current: Drag | null = null;
  point: Point = { x: 0, y: 0 };

  private board: View | null = null;
  private scroller: ScrollView | null = null;
  private restingAt: Point | null = null;
  private endedAt = -Infinity;
  private frame = 0;
  private readonly listeners = new Set<() => void>();

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  attachBoard = (view: View | null) => {
    this.board = view;
    if (!view) this.cancel();
  };

  attachScroller = (scroller: ScrollView | null) => {
    this.scroller = scroller;
  };

  measureBoard = () => measure(this.board, rect => (this.geometry.board = rect));

  measureTray(tray: View | null, slots: Map<Stage, View | null>): void {
    measure(tray, rect => (this.geometry.tray = rect));
    slots.forEach((slot, stage) => measure(slot, rect => (this.geometry.slots[stage] = rect)));
  }

  scrolledTo(x: number): void {
    this.geometry.scrollX = x;
  }

  layOutColumns(start: number, stride: number): void {
    this.geometry.columns = { start, stride };
  }

  lift(lead: VisibleLead, point: Point, grip: Point): void {
    if (this.current) return;
    haptics.lift();
    this.measureBoard();
    this.point = this.restingAt = point;
    this.publish({ lead, grip, over: null });
    this.scrollAtEdges(Date.now());
  }

  moveTo(point: Point): void {
    if (!this.current) return;
    this.point = point;
    const rest = this.restingAt;
    if (rest && Math.hypot(point.x - rest.x, point.y - rest.y) > REST_RADIUS) this.restingAt = null;
    const over = this.restingAt ? null : stageAt(point, this.geometry);
    if (over !== null && over !== this.current.over) haptics.tap();
    this.publish(over === this.current.over ? this.current : { ...this.current, over });
  }

  /** Ends the drag, and returns how it stood. */
  release(point: Point): Drag | null {
    this.moveTo(point);
    const drag = this.current;
    this.cancel();
    return drag;
  }

  cancel(): void {
    if (!this.current) return;
    cancelAnimationFrame(this.frame);
    this.endedAt = performance.now();
    this.publish(null);
  }

  allowsPress(): boolean {
    return this.current === null && performance.now() - this.endedAt > CLICK_ECHO_MS;
  }

  private publish(drag: Drag | null): void {
    this.current = drag;
    this.listeners.forEach(listener => listener());
  }

  private scrollAtEdges(lastFrameAt: number): void {
    this.frame = requestAnimationFrame(() => {
      const now = Date.now();
      const speed = this.restingAt ? 0 : edgeSpeed(this.point, this.geometry);
      if (speed !== 0) {
        const x = this.geometry.scrollX + speed * Math.min(now - lastFrameAt, 100);
        this.scroller?.scrollTo({ x: Math.max(0, x), animated: false });
        this.moveTo(this.point);
      }
      this.scrollAtEdges(now);
    });
  }
}
