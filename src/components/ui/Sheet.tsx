import {
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { BackHandler, Platform, Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../i18n';
import { IconButton } from './IconButton';
import { Box, Surface, Text, useTheme } from './restyle';
import { SheetDialog, type SheetDialogHandle } from './SheetDialog';
import { useCoverScreens } from './SheetHost';

const MAX_WIDTH = 640;
const SLIDE = { duration: 160 };

/** Over-dragging hangs padding below the screen, which a browser would scroll up to bring a control into view. */
const OVER_DRAG = Platform.select({ web: 0 });

/** A row of buttons, until the footer is measured. */
const USUAL_FOOTER_HEIGHT = 73;

interface SheetProps {
  title: string;
  onClose: () => void;
  /** A row of actions that stays in view while the rest scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return (
    <Surface
      variant="card"
      style={style}
      backgroundColor="page"
      borderRadius="none"
      borderTopLeftRadius="xl"
      borderTopRightRadius="xl"
      borderBottomWidth={0}
    />
  );
}

/**
 * A bottom sheet, open for as long as it is rendered. Its children render at the app's root,
 * outside the screen's navigation context.
 */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactElement {
  const sheet = useRef<BottomSheetModal>(null);
  const dialog = useRef<SheetDialogHandle>(null);
  const isRendered = useRef(true);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { colors, spacing, strokes } = useTheme();
  const [footerHeight, setFooterHeight] = useState(USUAL_FOOTER_HEIGHT + insets.bottom);
  useCoverScreens();

  const handleBack = useEffectEvent((): boolean => {
    onClose();
    return true;
  });

  useEffect(() => {
    const setRendered = (value: boolean): void => {
      isRendered.current = value;
      dialog.current?.setLeaving(!value);
    };
    setRendered(true);
    sheet.current?.present();
    const back =
      Platform.OS === 'android'
        ? BackHandler.addEventListener('hardwareBackPress', () => handleBack())
        : null;
    return () => {
      setRendered(false);
      back?.remove();
    };
  }, []);

  const renderBackdrop = useCallback(
    ({ style }: BottomSheetBackdropProps) => (
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => sheet.current?.dismiss()}
        style={[style, StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
    ),
    [colors.scrim],
  );

  // The library reports a dismissal after an unmount too, when the screen may have opened its next sheet.
  const handleDismiss = (): void => {
    if (isRendered.current) onClose();
  };

  return (
    <BottomSheetModal
      ref={sheet}
      onDismiss={handleDismiss}
      stackBehavior="push"
      animationConfigs={SLIDE}
      overDragResistanceFactor={OVER_DRAG}
      maxDynamicContentSize={height - insets.top - spacing.xl}
      style={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }}
      backdropComponent={renderBackdrop}
      backgroundComponent={Background}
      handleComponent={null}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <SheetDialog ref={dialog} title={title}>
        <BottomSheetScrollView>
          <Box
            paddingHorizontal="l"
            style={{ paddingBottom: (footer ? footerHeight : insets.bottom) + spacing.l }}
          >
            <Box flexDirection="row" alignItems="center" paddingVertical="s">
              <Text variant="heading" role="heading" aria-level={2} flex={1}>
                {title}
              </Text>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </Box>
            {children}
          </Box>
        </BottomSheetScrollView>
        {/* The library's own footer would sit outside the dialog, where a screen reader cannot go. */}
        {footer ? (
          <Surface
            variant="ruleAbove"
            backgroundColor="page"
            position="absolute"
            bottom={0}
            left={strokes.line}
            right={strokes.line}
            flexDirection="row"
            gap="s"
            paddingHorizontal="l"
            paddingTop="m"
            style={{ paddingBottom: insets.bottom + spacing.m }}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </Surface>
        ) : null}
      </SheetDialog>
    </BottomSheetModal>
  );
}
