import partition from 'lodash/partition';
import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { t } from '../../i18n';
import type { Player } from '../../types/records';
import { Notice } from '../ui';
import { PlayerChips } from './PlayerChips';
import type { PointFieldsProps } from './pointFields';

interface LineFieldsProps extends PointFieldsProps {
  players: readonly Player[];
  /** The line as saved. It stays on top, so that no chip moves under the thumb. */
  startedIds: readonly string[];
  error?: string;
}

export function LineFields({
  point: { lineup },
  players,
  startedIds,
  error,
  onChange,
}: LineFieldsProps): ReactElement {
  const [started, bench] = partition(players, ({ id }) => startedIds.includes(id));
  const chips = { pickedIds: lineup, onToggle: (id: string) => onChange({ lineup: xor(lineup, [id]) }) };
  return (
    <>
      {error !== undefined && <Notice tone="danger" message={error} />}
      <PlayerChips {...chips} label={t('feed.point.parts.line')} players={started} />
      <PlayerChips {...chips} label={t('feed.point.bench')} players={bench.filter(({ active }) => active)} />
    </>
  );
}
