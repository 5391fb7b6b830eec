import fc from 'fast-check';

import { applyMarkdownFormat } from './markdownEditing';

/** "«" and "»" mark the selection. */
function parseSelection(marked) {
  const selection = { start: marked.indexOf('«'), end: marked.indexOf('»') - 1 };
  return { text: marked.replace(/[«»]/g, ''), selection };
}

test.each([
  ['bold', 'a «b» c', 'a **«b»** c'],
  ['bold', 'a« b »c', 'a **«b»** c'],
  ['bold', 'a **«b»** c', 'a «b» c'],
  ['bold', '«»', '**«»**'],
  ['italic', '**«b»**', '**_«b»_**'],
  ['heading', 'a\nb«»c\nd', 'a\n## bc«»\nd'],
  ['heading', '«»\na', '## «»\na'],
  ['list', '«a\nb»\nc', '- a\n- b«»\nc'],
  ['list', '- «a\n- b»', 'a\nb«»'],
  ['quote', 'a\n«»', 'a\n> «»'],
  ['link', 'see «map»', 'see [map](«https://»)'],
  ['link', '«»', '[label](«https://»)'],
])('%s turns %j into %j', (format, input, expected) => {
  expect(applyMarkdownFormat(parseSelection(input), format, 'label')).toEqual(
    parseSelection(expected),
  );
});

test('applying an inline format twice restores the text', () => {
  const plainText = fc.string({ unit: fc.constantFrom('a', 'қ', ' ', '\n') });
  const inlineFormat = fc.constantFrom('bold', 'italic');
  fc.assert(
    fc.property(plainText, plainText, plainText, inlineFormat, (before, inside, after, format) => {
      const input = parseSelection(`${before}«${inside}»${after}`);
      const formatted = applyMarkdownFormat(input, format, '');
      expect(applyMarkdownFormat(formatted, format, '').text).toBe(input.text);
    }),
    { seed: 1 },
  );
});
