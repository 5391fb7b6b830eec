import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ComponentType, type ReactNode, type Ref, use } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { InsideSheetContext } from '../Sheet';

import { useTheme } from '@/hooks/useTheme';
import { inputTypography } from '@/theme/typography';


export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A themed text input without a frame. */
export function Input({ style, ...props }: InputProps): ReactNode {
  const { colors, isDark } = useTheme();
  // A sheet rises above the keyboard only for its own input component.
  const NativeInput = (
    use(InsideSheetContext) ? BottomSheetTextInput : TextInput
  ) as ComponentType<InputProps>;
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
