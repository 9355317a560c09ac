import { createItemGenerator } from '../itemGenerator';

function createCountingGenerator() {
  let itemCount = 0;
  const generateItem = jest.fn(({ theme }) => `${theme} ${++itemCount}`);
  return { generateItem, ...createItemGenerator<{ theme: string }, string>(generateItem) };
}

test('takes the item that was prepared for equal options', () => {
  const { prepareItem, takeItem } = createCountingGenerator();
  prepareItem({ theme: 'elf' });
  expect(takeItem({ theme: 'elf' })).toBe('elf 1');
});

test('discards an item that was prepared for other options', () => {
  const { prepareItem, takeItem } = createCountingGenerator();
  prepareItem({ theme: 'elf' });
  expect(takeItem({ theme: 'tree' })).toBe('tree 2');
});

test('never gives one item twice', () => {
  const { takeItem } = createCountingGenerator();
  expect([takeItem({ theme: 'elf' }), takeItem({ theme: 'elf' })]).toEqual(['elf 1', 'elf 2']);
});

test('passes the last taken item on, not one that was only prepared', () => {
  const { generateItem, prepareItem, takeItem } = createCountingGenerator();
  takeItem({ theme: 'elf' });
  prepareItem({ theme: 'tree' });
  takeItem({ theme: 'sleigh' });
  expect(generateItem).toHaveBeenLastCalledWith({ theme: 'sleigh' }, 'elf 1');
});
