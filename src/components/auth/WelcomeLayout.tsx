import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Masthead } from '../brand/Masthead';
import { Box, pageStyles } from '../ui';

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

interface WelcomeLayoutProps {
  isDark: boolean;
  children: ReactNode;
}

/** A screen whose masthead runs under the status bar, which `Screen` keeps clear. */
export function WelcomeLayout({ isDark, children }: WelcomeLayoutProps): ReactElement {
  const isFocused = useIsFocused();
  return (
    <SafeAreaView style={pageStyles.fill} edges={['bottom']}>
      {isFocused && <StatusBar style="light" />}
      <KeyboardAvoidingView style={pageStyles.fill} behavior="padding">
        <ScrollView
          keyboardShouldPersistTaps="handled"
          bounces={false}
          contentContainerStyle={styles.content}
        >
          <Masthead isDark={isDark} />
          <Box width="100%" maxWidth={440} alignSelf="center" paddingHorizontal="l" paddingVertical="s">
            {children}
          </Box>
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}
