import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { AccountCard } from '../../components/settings/AccountCard';
import { Preferences } from '../../components/settings/Preferences';
import { SmallLink } from '../../components/settings/SmallLink';
import { Box, Screen, Section, Text, useConfirm } from '../../components/ui';
import { useSignOut } from '../../hooks/useAccount';
import { useChangeSettings, useSettings } from '../../hooks/useSettings';
import { useUnsentWarning } from '../../hooks/useUnsentWarning';
import { useUser } from '../../hooks/useUser';
import { t } from '../../i18n';
import { SyncNotice } from '../shared/SyncNotices';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const user = useUser();
  const settings = useSettings();
  const changeSettings = useChangeSettings();
  const unsent = useUnsentWarning();
  const signOut = useSignOut();
  const confirm = useConfirm();
  const privacyUrl = process.env.EXPO_PUBLIC_PRIVACY_URL;

  const handleSignOut = (): void =>
    confirm({
      title: t('account.signOut.title'),
      message: unsent ? t('account.signOut.unsent', { unsent }) : t('account.signOut.message'),
      confirmLabel: t(unsent ? 'account.signOut.anyway' : 'account.signOut.action'),
      isDestructive: unsent !== null,
      onConfirm: signOut.mutate,
    });

  return (
    <Screen title={t('settings.title')} isTab>
      <SyncNotice />
      <Preferences settings={settings} onChange={changeSettings} />
      <Section label={t('settings.account')}>
        <AccountCard user={user} onSignOut={handleSignOut} />
      </Section>
      <Box alignItems="center" marginTop="m">
        <SmallLink
          role="button"
          label={t('account.delete.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
        {privacyUrl ? (
          <SmallLink
            role="link"
            label={t('settings.privacy')}
            onPress={() => void Linking.openURL(privacyUrl)}
          />
        ) : null}
        <Text variant="small">{t('settings.version', { version: Constants.expoConfig?.version ?? '' })}</Text>
      </Box>
    </Screen>
  );
}
