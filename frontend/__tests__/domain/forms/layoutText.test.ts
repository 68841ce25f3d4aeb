import { layoutText } from '../../../src/domain/forms/layoutText';

const measureText = text => text.length / 2;

it('shrinks a text to the width of its box', () => {
  const layout = layoutText('a'.repeat(20), { width: 70, maxFontSize: 9 }, measureText);

  expect(layout.fontSize).toBe(7);
});

it('refuses a text that would become illegible', () => {
  expect(layoutText('a'.repeat(40), { width: 70, maxFontSize: 9 }, measureText)).toBeNull();
});

it('centres each character in its cell', () => {
  const layout = layoutText('69', { width: 40, maxFontSize: 8, cellCount: 2 }, measureText);

  expect(layout.runs).toEqual([
    { text: '6', x: 8 },
    { text: '9', x: 28 },
  ]);
});
