import { parseHandle } from './handles';

test.each(['maya_1', ' @Maya_1 '])('%j is the handle maya_1', (text) => {
  expect(parseHandle(text)).toBe('maya_1');
});

test.each(['', 'ab', 'a'.repeat(21), 'ma ya', 'máya'])('%j is rejected', (text) => {
  expect(parseHandle(text)).toBeNull();
});
