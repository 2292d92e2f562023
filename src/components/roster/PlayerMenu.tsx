import type { ReactElement } from 'react';
import { t } from '../../i18n';
import type { Player } from '../../types/records';
import { Card, Row, Sheet } from '../ui';

interface PlayerMenuProps {
  player: Player;
  onEdit: () => void;
  onArchive: () => void;
  onRestore: () => void;
  onClose: () => void;
}

export function PlayerMenu({ player, onEdit, onArchive, onRestore, onClose }: PlayerMenuProps): ReactElement {
  return (
    <Sheet title={player.name} onClose={onClose}>
      <Card>
        <Row icon="create-outline" title={t('roster.edit')} onPress={onEdit} />
        {player.active ? (
          <Row
            icon="archive-outline"
            title={t('roster.archive')}
            details={[t('roster.archiveDetail')]}
            chevron={false}
            onPress={onArchive}
          />
        ) : (
          <Row icon="arrow-undo-outline" title={t('roster.restore')} chevron={false} onPress={onRestore} />
        )}
      </Card>
    </Sheet>
  );
}
