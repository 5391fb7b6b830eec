import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ComponentType, type ReactNode, type Ref, use, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { inputTypography } from '@/theme/typography';

import { InsideSheetContext } from '../Sheet';

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

// A sheet rises above the keyboard only for its own input component.
const SheetTextInput = BottomSheetTextInput as ComponentType<InputProps>;

/**
 * A sheet's portal delivers a new `value` one commit late. Without a local copy, each keystroke
 * would be reverted and then reapplied, which moves the cursor and duplicates composed letters.
 */
function SheetInput({ value, onChangeText, ...props }: InputProps): ReactNode {
  const [text, setText] = useState(value);
  const [lastValue, setLastValue] = useState(value);
  // A late `value` that only repeats earlier typing must not replace the newer text.
  const [pendingTexts, setPendingTexts] = useState<string[]>([]);
  if (value !== lastValue) {
    const pendingIndex = pendingTexts.findIndex((pendingText) => pendingText === value);
    setLastValue(value);
    setPendingTexts(pendingIndex < 0 ? [] : pendingTexts.slice(pendingIndex + 1));
    if (pendingIndex < 0) setText(value);
  }
  return (
    <SheetTextInput
      {...props}
      value={text}
      onChangeText={(typedText) => {
        setText(typedText);
        setPendingTexts((texts) => [...texts, typedText]);
        onChangeText?.(typedText);
      }}
    />
  );
}

/** A themed text input without a frame. */
export function Input({ style, ...props }: InputProps): ReactNode {
  const { colors, isDark } = useTheme();
  const NativeInput = use(InsideSheetContext) ? SheetInput : TextInput;
  return (
    <NativeInput
      placeholderTextColor={colors.textSecondary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={1.6}
      {...props}
      style={[inputTypography, { color: colors.text }, style]}
    />
  );
}
