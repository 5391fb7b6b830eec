import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { useVoiceInput } from '@/hooks/directory/useVoiceInput';
import type { SearchMode } from '@/services/generated';
import { floatingShadow } from '@/theme';

import { VoiceErrorNotice } from '../VoiceErrorNotice';
import { VoiceSheet } from '../VoiceSheet';

interface Props {
  text: string;
  mode: SearchMode;
  /** Whether it lies over the map instead of the header. */
  isFloating: boolean;
  /** Must be a stable function. */
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  onBack: (() => void) | undefined;
}

export function SearchBar({
  text,
  mode,
  isFloating,
  onChangeText,
  onSubmit,
  onBack,
}: Props): ReactNode {
  const { t } = useTranslation();
  const voice = useVoiceInput(onChangeText);
  return (
    <>
      <Row>
        {onBack && (
          <IconButton
            icon="arrow-back"
            variant={isFloating ? 'floating' : 'header'}
            label={t('common.back')}
            onPress={() => {
              onBack();
              Keyboard.dismiss();
            }}
          />
        )}
        <SearchField
          value={text}
          aria-label={t('directory.search.label')}
          placeholder={t(`directory.search.placeholders.${mode}`)}
          onChangeText={(newText) => {
            voice.clearError();
            onChangeText(newText);
          }}
          onSubmitEditing={onSubmit}
          accessory={
            <IconButton
              icon="mic"
              color="primary"
              label={t('directory.voice.start')}
              onPress={voice.startListening}
            />
          }
          style={[styles.field, isFloating && styles.floating]}
        />
      </Row>
      <VoiceErrorNotice voice={voice} />
      <VoiceSheet voice={voice} />
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  floating: { boxShadow: floatingShadow },
});
