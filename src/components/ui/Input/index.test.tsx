import { fireEvent, render, screen } from '@testing-library/react-native';

import { InsideSheetContext } from '../Sheet';

import { Input } from '.';

function buildSheetInput(value) {
  return (
    <InsideSheetContext value>
      <Input value={value} />
    </InsideSheetContext>
  );
}

test.each([
  ['', '2,5'],
  ['2', '2,5'],
  ['10', '10'],
])('after typing 2,5 in a sheet, a late value of "%s" shows "%s"', (lateValue, expected) => {
  render(buildSheetInput(''));
  for (const text of ['2', '2,', '2,5']) fireEvent.changeText(screen.root, text);

  screen.rerender(buildSheetInput(lateValue));

  expect(screen.root).toHaveDisplayValue(expected);
});
