import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { MAX_GAME_TO } from '../../types/records';
import type { Settings } from '../../types/settings';
import { Card, Row, Section, Stepper, SwitchRow } from '../ui';
import { ThemePicker } from './ThemePicker';

interface PreferencesProps {
  settings: Settings;
  onChange: (changes: Partial<Settings>) => void;
}

export function Preferences({ settings, onChange }: PreferencesProps): ReactElement {
  return (
    <>
      <Section label={t('settings.theme')}>
        <ThemePicker value={settings.theme} onChange={(theme) => onChange({ theme })} />
      </Section>
      <Section label={t('settings.tracking')}>
        <Card>
          <SwitchRow
            icon="cloud-upload-outline"
            title={t('settings.autoUpload')}
            details={[t(settings.autoUpload ? 'settings.autoUploadOn' : 'settings.autoUploadOff')]}
            value={settings.autoUpload}
            onChange={(autoUpload) => onChange({ autoUpload })}
          />
          <SwitchRow
            icon="pulse-outline"
            title={t('settings.haptics')}
            details={[t('settings.hapticsHint')]}
            value={settings.haptics}
            onChange={(haptics) => onChange({ haptics })}
          />
          <Row
            icon="trophy-outline"
            title={t('settings.gameTo')}
            trailing={
              <Stepper
                label={t('settings.gameTo')}
                value={settings.defaultGameTo}
                min={1}
                max={MAX_GAME_TO}
                onChange={(defaultGameTo) => onChange({ defaultGameTo })}
              />
            }
          />
        </Card>
      </Section>
    </>
  );
}
