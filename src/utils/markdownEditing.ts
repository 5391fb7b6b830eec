export interface TextSelection {
  start: number;
  end: number;
}

export interface EditedText {
  text: string;
  selection: TextSelection;
}

export type MarkdownFormat = 'bold' | 'italic' | 'heading' | 'list' | 'quote' | 'link';

const LINK_PREFIX = 'https://';

function replaceRange(text: string, { start, end }: TextSelection, replacement: string): string {
  return text.slice(0, start) + replacement + text.slice(end);
}

/** Markdown ignores an emphasis marker that touches whitespace on its inner side. */
function trimSelection({ text, selection: { start, end } }: EditedText): TextSelection {
  const selected = text.slice(start, end);
  const trimmedStart = end - selected.trimStart().length;
  return { start: trimmedStart, end: trimmedStart + selected.trim().length };
}

function toggleInlineMarker(input: EditedText, marker: string): EditedText {
  const { text } = input;
  const { start, end } = trimSelection(input);
  const selected = text.slice(start, end);
  const isMarked = text.endsWith(marker, start) && text.startsWith(marker, end);
  const shift = isMarked ? -marker.length : marker.length;
  return {
    text: isMarked
      ? replaceRange(text, { start: start + shift, end: end - shift }, selected)
      : replaceRange(text, { start, end }, marker + selected + marker),
    selection: { start: start + shift, end: end + shift },
  };
}

function toggleLinePrefix({ text, selection }: EditedText, prefix: string): EditedText {
  const start = text.slice(0, selection.start).lastIndexOf('\n') + 1;
  const end = `${text}\n`.indexOf('\n', selection.end);
  const lines = text.slice(start, end).split('\n');
  const isPrefixed = lines.every((line) => line.startsWith(prefix));
  const replacement = lines
    .map((line) => (isPrefixed ? line.slice(prefix.length) : prefix + line))
    .join('\n');
  const cursorIndex = start + replacement.length;
  return {
    text: replaceRange(text, { start, end }, replacement),
    selection: { start: cursorIndex, end: cursorIndex },
  };
}

/** Selects the address, so that a paste replaces it. */
function insertLink(input: EditedText, defaultLabel: string): EditedText {
  const range = trimSelection(input);
  const opening = `[${input.text.slice(range.start, range.end) || defaultLabel}](`;
  const addressIndex = range.start + opening.length;
  return {
    text: replaceRange(input.text, range, `${opening}${LINK_PREFIX})`),
    selection: { start: addressIndex, end: addressIndex + LINK_PREFIX.length },
  };
}

/** Applies `format` to the selection, or removes it if the selection already has it. */
export function applyMarkdownFormat(
  input: EditedText,
  format: MarkdownFormat,
  defaultLinkLabel: string,
): EditedText {
  switch (format) {
    case 'bold':
      return toggleInlineMarker(input, '**');
    case 'italic':
      return toggleInlineMarker(input, '_');
    case 'heading':
      return toggleLinePrefix(input, '## ');
    case 'list':
      return toggleLinePrefix(input, '- ');
    case 'quote':
      return toggleLinePrefix(input, '> ');
    case 'link':
      return insertLink(input, defaultLinkLabel);
  }
}
