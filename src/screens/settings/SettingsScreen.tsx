import type { ReactElement } from 'react';
import { Preferences } from '../../components/settings/Preferences';
import { Screen } from '../../components/ui';
import { useChangeSettings, useSettings } from '../../hooks/useSettings';
import { t } from '../../i18n';

export function SettingsScreen(): ReactElement {
  const settings = useSettings();
  const changeSettings = useChangeSettings();
  return (
    <Screen title={t('settings.title')} isTab>
      <Preferences settings={settings} onChange={changeSettings} />
    </Screen>
  );
}
