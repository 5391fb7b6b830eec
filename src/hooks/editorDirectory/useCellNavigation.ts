import { useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';

export interface CellNavigation {
  registerCell: (key: string, input: TextInput | null) => void;
  recordFocus: (key: string) => void;
  /** Reports that an input outside the grid has taken the keyboard. */
  clearFocus: () => void;
  /** Focuses the neighbouring cell. Past either end it closes the keyboard. */
  moveFocus: (step: 1 | -1) => void;
}

/** Moves the focus through a grid's inputs in the order of `cellKeys`. `navigation` is stable. */
export function useCellNavigation(cellKeys: string[]): {
  navigation: CellNavigation;
  isTyping: boolean;
} {
  const [isTyping, setIsTyping] = useState(false);
  const inputs = useRef(new Map<string, TextInput | null>());
  const focusedKey = useRef('');
  const currentKeys = useRef(cellKeys);

  useEffect(() => {
    currentKeys.current = cellKeys;
  }, [cellKeys]);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => setIsTyping(false));
    return () => subscription.remove();
  }, []);

  const navigation = useMemo<CellNavigation>(
    () => ({
      registerCell(key, input) {
        inputs.current.set(key, input);
      },
      recordFocus(key) {
        focusedKey.current = key;
        setIsTyping(true);
      },
      clearFocus: () => setIsTyping(false),
      moveFocus(step) {
        const keys = currentKeys.current;
        const input = inputs.current.get(keys[keys.indexOf(focusedKey.current) + step] ?? '');
        if (input) input.focus();
        else Keyboard.dismiss();
      },
    }),
    [],
  );

  return { navigation, isTyping };
}
