import { selectLargest } from './selectLargest';

test('a large loss is selected before a small gain', () => {
  const bars = [1, 2, -90, 3, 4, 5].map((value) => ({ value }));

  expect(selectLargest(bars).map(({ value }) => value)).toEqual([5, 4, 3, 2, -90]);
});
