import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { createContext, type PropsWithChildren, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../Text';

import { useStyles } from '@/hooks/useTheme';
import { radii, spacing, type Theme } from '@/theme';


export const InsideSheetContext = createContext(false);

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
}

/**
 * A bottom sheet as tall as its content. It hides while another screen, such as sign-in, covers
 * its own and then returns, so keep its state in the component that renders it.
 */
export function Sheet({ isOpen, ...props }: PropsWithChildren<SheetProps>): ReactNode {
  const isFocused = useIsFocused();
  return isOpen && isFocused && <PresentedSheet {...props} />;
}

function PresentedSheet({
  onClose,
  title,
  children,
}: PropsWithChildren<Omit<SheetProps, 'isOpen'>>): ReactNode {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const modal = useRef<BottomSheetModal>(null);

  useEffect(() => {
    modal.current?.present();
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      modal.current?.dismiss();
      return true;
    });
    return () => backSubscription.remove();
  }, []);

  return (
    <BottomSheetModal
      ref={modal}
      // The library also reports a dismissal after unmounting, when the ref is already cleared.
      onDismiss={() => modal.current && onClose()}
      stackBehavior="push"
      topInset={insets.top + spacing.lg}
      keyboardBlurBehavior="restore"
      // Otherwise a screen reader treats the whole sheet as one control.
      accessible={false}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        {title ? (
          <Text variant="heading" role="heading">
            {title}
          </Text>
        ) : null}
        <InsideSheetContext value>{children}</InsideSheetContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
    />
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    background: { backgroundColor: colors.surface, borderRadius: radii.sheet },
    handle: { backgroundColor: colors.border, width: 36 },
    content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingTop: spacing.xs },
  });
}
