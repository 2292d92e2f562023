import { useState, type ReactElement } from 'react';
import { RosterPreview } from '../../components/imports/RosterPreview';
import { RosterSource } from '../../components/imports/RosterSource';
import { useDiscardGuard, useTapShield, useToast } from '../../components/ui';
import type { RosterRow } from '../../csv/roster/read';
import { useImportRoster, useReadRoster } from '../../hooks/useImports';
import { t } from '../../i18n';
import type { ScreenProps } from '../../types/navigation';
import { TeamGate } from '../shared/gates';

export function ImportRosterScreen({ navigation, route }: ScreenProps<'ImportRoster'>): ReactElement {
  const { teamId } = route.params;
  const toast = useToast();
  const shieldTaps = useTapShield();
  const read = useReadRoster();
  const importRoster = useImportRoster(teamId);
  const [pasted, setPasted] = useState('');
  const saveOnce = useDiscardGuard(pasted !== '' || !!read.data);

  const handlePreview = (): void => {
    shieldTaps();
    read.mutate(pasted);
  };
  const handleImport = (rows: readonly RosterRow[]): void =>
    saveOnce(() => {
      shieldTaps();
      toast({ message: t('imports.roster.added', { count: importRoster(rows) }) });
      navigation.goBack();
    });

  return (
    <TeamGate teamId={teamId} needs="editor">
      {(view) =>
        read.data ? (
          <RosterPreview view={view} read={read.data} onImport={handleImport} onStartOver={read.reset} />
        ) : (
          <RosterSource
            pasted={pasted}
            error={read.error}
            isReading={read.isPending}
            onPaste={setPasted}
            onPreview={handlePreview}
            onChooseFile={() => read.mutate(null)}
          />
        )
      }
    </TeamGate>
  );
}
