import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { createContext, type PropsWithChildren, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '@/hooks/useTheme';
import { radii, spacing, type Theme } from '@/theme';

import { useHiddenBackground } from '../SheetProvider';
import { Text } from '../Text';

/** A sheet has one snap point. */
const OPEN_INDEX = 0;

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
  useHiddenBackground();

  useEffect(() => {
    const sheet = modal.current;
    // A keyboard opened for an input of the screen would cover the sheet.
    Keyboard.dismiss();
    sheet?.present();
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      modal.current?.dismiss();
      return true;
    });
    return () => {
      backSubscription.remove();
      // The library leaves a sheet on the screen if it unmounts before its animation has begun.
      sheet?.dismiss();
    };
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
      accessibilityLabel={null}
      accessibilityRole={null}
      containerComponent={ModalContainer}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      backgroundStyle={styles.background}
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

/** Keeps VoiceOver from moving to the screen under the sheet. */
function ModalContainer({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
}

/** The library's own background and handle are focusable and have English labels. */
function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={style} />;
}

function Handle(): ReactNode {
  const styles = useStyles(createStyles);
  return <View style={styles.handle} />;
}

/** With the keyboard open, a tap closes only the keyboard, so that the typed text stays. */
function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={OPEN_INDEX}
      disappearsOnIndex={-1}
      pressBehavior={isKeyboardVisible ? OPEN_INDEX : 'close'}
      onPress={() => Keyboard.dismiss()}
      accessibilityLabel={t('common.close')}
      // An empty hint would be replaced by an English one.
      accessibilityHint={t('common.close')}
    />
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    container: { ...StyleSheet.absoluteFillObject, pointerEvents: 'box-none' },
    background: {
      backgroundColor: colors.surface,
      borderRadius: radii.sheet,
      pointerEvents: 'none',
    },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 4,
      marginVertical: 10,
      borderRadius: radii.pill,
      backgroundColor: colors.border,
    },
    content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingTop: spacing.xs },
  });
}
