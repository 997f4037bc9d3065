import { createRowLayouts } from './rowLayouts';

const layoutsFor = (columns) => createRowLayouts({ columns, keyOf: (id) => id, firstGuess: 100 });

test('rows follow their heights when they move, and undrawn ones count as the shortest', () => {
  const { noteHeader, noteItem, getItemLayout } = layoutsFor(1);
  const items = ['a', 'b', 'c'];
  expect(getItemLayout(items, 2)).toEqual({ index: 2, offset: 200, length: 100 });
  noteHeader(60);
  noteItem('a', 150);
  noteItem('b', 190);
  noteItem('b', 0);
  expect(getItemLayout(items, 2)).toEqual({ index: 2, offset: 400, length: 150 });
  expect(getItemLayout(['b', 'c', 'a'], 1)).toEqual({ index: 1, offset: 250, length: 150 });
});

test('with two columns, an index is that of a row', () => {
  expect(layoutsFor(2).getItemLayout(['a', 'b', 'c'], 1)).toMatchObject({
    offset: 100,
    length: 100,
  });
});
