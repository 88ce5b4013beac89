import { PageSize } from '../pageSize';

test('pages grow only while they come quickly, and stay within what the server allows', () => {
  const size = new PageSize();
  const after = (times, note) => {
    for (let time = 0; time < times; time++) note();
    return size.rows;
  };

  expect([
    after(3, () => size.noteFull(5000)),
    after(1, () => size.noteFull(100)),
    after(20, () => size.noteFull(100)),
    after(20, () => size.noteLost()),
    after(2, () => size.noteFull(100)),
  ]).toEqual([1250, 1750, 5000, 20, 320]);
});
