import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { VoiceInput } from '@/hooks/directory/useVoiceInput';
import { useStyles } from '@/hooks/useTheme';
import { LANGUAGE_NAMES, LANGUAGES } from '@/locales';
import { radii, spacing, type Theme } from '@/theme';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function VoiceSheet({ voice }: { voice: VoiceInput }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Sheet isOpen={voice.isListening} onClose={voice.stopListening}>
      <View style={styles.status}>
        <PulsingMicrophone />
        <Text variant="heading" align="center" aria-live="polite">
          {voice.transcript || t('directory.voice.listening')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('directory.voice.hint')}
        </Text>
      </View>
      <SegmentedControl
        options={LANGUAGE_OPTIONS}
        value={voice.language}
        onChange={voice.startListening}
      />
      <Button label={t('common.done')} onPress={voice.stopListening} />
    </Sheet>
  );
}

function PulsingMicrophone(): ReactNode {
  const styles = useStyles(createStyles);
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => scale.set(withRepeat(withTiming(0.8, { duration: 700 }), -1, true)), [scale]);

  return (
    <View style={styles.microphone}>
      <Animated.View style={[styles.halo, pulseStyle]} />
      <View style={styles.circle}>
        <Icon name="mic" size={34} color="onPrimary" />
      </View>
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    status: { alignItems: 'center', gap: spacing.sm },
    microphone: { padding: spacing.xl },
    halo: {
      ...StyleSheet.absoluteFillObject,
      borderRadius: radii.pill,
      backgroundColor: colors.primaryContainer,
    },
    circle: {
      width: 72,
      height: 72,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.primary,
    },
  });
}
