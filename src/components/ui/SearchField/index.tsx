import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type StyleProp,
  StyleSheet,
  type TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { useStyles } from '@/hooks/useTheme';
import { radii, sizes, spacing, type Theme } from '@/theme';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Input } from '../Input';

const MAX_QUERY_LENGTH = 200;

interface Props extends Omit<TextInputProps, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the field's label. */
  placeholder: string;
  /** A control after the clear button, such as the microphone. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function SearchField({ accessory, style, ...inputProps }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.box, style]}>
      <Icon name="search-outline" size={20} color="textSecondary" />
      <Input
        role="searchbox"
        aria-label={inputProps.placeholder}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        {...inputProps}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={t('common.clear')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
      {accessory}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: 14,
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderWidth: 1,
      borderRadius: radii.field,
    },
    input: { flex: 1, minWidth: 0, minHeight: sizes.field - 2, paddingHorizontal: spacing.sm },
  });
}
