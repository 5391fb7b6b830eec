import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ComponentType, type ReactNode, type Ref, use, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { InsideSheetContext } from '../Sheet';

import { useTheme } from '@/hooks/useTheme';
import { inputTypography } from '@/theme/typography';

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
  if (value !== lastValue) {
    setLastValue(value);
    setText(value);
  }
  return (
    <SheetTextInput
      {...props}
      value={text}
      onChangeText={(typedText) => {
        setText(typedText);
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
