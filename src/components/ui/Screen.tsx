import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { Header } from './Header';
import { pageStyles } from './layout';
import { Box, Surface } from './restyle';

const ALL_EDGES: Edge[] = ['top', 'left', 'right', 'bottom'];
const ABOVE_TAB_BAR: Edge[] = ['top', 'left', 'right'];

interface ScreenProps {
  /** Without a title there is no header, and the screen brings its own. */
  title?: string;
  /** Icon buttons at the header's right. */
  actions?: ReactNode;
  /** A tab has no back button, and the tab bar below it. */
  isTab?: boolean;
  /** False when the child is a list that scrolls by itself. */
  scroll?: boolean;
  /** Uses a tablet's or a laptop's width. */
  wide?: boolean;
  /** The main action, pinned under the thumb and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  actions,
  isTab = false,
  scroll = true,
  wide = false,
  footer,
  children,
}: ScreenProps): ReactElement {
  return (
    <Box flex={1} backgroundColor="page">
      <SafeAreaView style={pageStyles.fill} edges={isTab ? ABOVE_TAB_BAR : ALL_EDGES}>
        {/* Android draws edge to edge and no longer resizes for the keyboard, so both platforms pad. */}
        <KeyboardAvoidingView style={pageStyles.fill} behavior="padding">
          {title !== undefined && <Header title={title} hasBack={!isTab} actions={actions} />}
          {scroll ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={wide ? pageStyles.wideContent : pageStyles.content}
            >
              {children}
            </ScrollView>
          ) : (
            <Box flex={1}>{children}</Box>
          )}
          {footer ? (
            <Surface variant="ruleAbove" paddingVertical="m">
              <Box style={pageStyles.column} gap="s">
                {footer}
              </Box>
            </Surface>
          ) : null}
        </KeyboardAvoidingView>
      </SafeAreaView>
    </Box>
  );
}
