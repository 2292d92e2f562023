import { useState, type ReactElement } from 'react';
import type { CheckedRow } from '../../csv/roster/check';
import type { RosterRow } from '../../csv/roster/read';
import { t } from '../../i18n';
import { playerDetails } from '../roster/playerDetails';
import { Icon, JerseyNumber, Row } from '../ui';
import { RosterRowEditor } from './RosterRowEditor';

interface RosterPreviewRowProps {
  checked: CheckedRow;
  isMixed: boolean;
  onChange: (row: RosterRow) => void;
}

/** A row opens for editing on a tap or with a problem, and stays open when that is fixed. */
export function RosterPreviewRow({ checked, isMixed, onChange }: RosterPreviewRowProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  if (checked.status === 'problem' && !isOpen) setOpen(true);
  if (checked.status === 'problem' || isOpen)
    return <RosterRowEditor checked={checked} onChange={onChange} />;

  const player = checked.status === 'new' ? { ...checked.player, active: true } : checked.existing;
  return (
    <Row
      title={player.name}
      label={t('imports.roster.editRow', { name: player.name })}
      details={[...playerDetails(player, isMixed), !player.active && t('roster.filter.inactive')]}
      leading={<JerseyNumber number={player.number} />}
      trailing={<Icon name="create-outline" size={18} color="textSoft" />}
      chevron={false}
      onPress={() => setOpen(true)}
    />
  );
}
