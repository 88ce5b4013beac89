import { edgeSpeed, stageAt } from '../dropTargets';

const geometry = {
  board: { x: 0, y: 150, width: 390, height: 630 },
  scrollX: 0,
  columns: { start: 14, stride: 300 },
  tray: { x: 0, y: 600, width: 390, height: 180 },
  slots: { lost: { x: 260, y: 700, width: 110, height: 56 } },
};

test('a point over the board belongs to the column under it, however far it has scrolled', () => {
  expect(stageAt({ x: 2, y: 300 }, geometry)).toBe('new');
  expect(stageAt({ x: 330, y: 300 }, geometry)).toBe('negotiating');
  expect(stageAt({ x: 100, y: 300 }, { ...geometry, scrollX: 900 })).toBe('done');
  expect(stageAt({ x: 389, y: 300 }, { ...geometry, scrollX: 1438 })).toBe('lost');
});

test('the tray hides the columns behind it, and the header takes no drop', () => {
  expect(stageAt({ x: 300, y: 720 }, geometry)).toBe('lost');
  expect(stageAt({ x: 100, y: 610 }, geometry)).toBeNull();
  expect(stageAt({ x: 100, y: 60 }, geometry)).toBeNull();
});

test('the board scrolls only at its edges, faster further in, and never from the tray', () => {
  const speedAt = (x, y = 300) => edgeSpeed({ x, y }, geometry);
  expect(speedAt(195)).toBe(0);
  expect(speedAt(5)).toBeLessThan(0);
  expect(speedAt(360)).toBeGreaterThan(0);
  expect(speedAt(388)).toBeGreaterThan(speedAt(360));
  expect(speedAt(388, 720)).toBe(0);
});
