const KAZAKH_LETTERS = 'ёәғқңөұүһі';
const BASE_LETTERS = 'еагкноуухи';

function foldText(text: string): string {
  return Array.from(
    text.toLowerCase(),
    (letter) => BASE_LETTERS[KAZAKH_LETTERS.indexOf(letter)] ?? letter,
  ).join('');
}

/** Filters a list that is already on the phone: `text` must contain every word of `query`. */
export function containsWords(text: string, query: string): boolean {
  const foldedText = foldText(text);
  return foldText(query)
    .split(/\s+/)
    .every((word) => foldedText.includes(word));
}
