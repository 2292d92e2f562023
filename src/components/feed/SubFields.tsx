import partition from 'lodash/partition';
import { useState, type ReactElement } from 'react';
import { replayPoint, type PointOutcome } from '../../engine/point';
import { lateSub } from '../../engine/repair';
import { t } from '../../i18n';
import { playerName } from '../../i18n/playText';
import { MAX_SUBS, type Substitution } from '../../types/records';
import type { TeamView } from '../../types/views';
import { Card, IconButton, Notice, Row } from '../ui';
import { PlayerChips } from './PlayerChips';
import type { PointFieldsProps } from './pointFields';

interface SubFieldsProps extends PointFieldsProps {
  outcome: PointOutcome;
  team: TeamView;
}

export function SubFields({
  point,
  outcome,
  team: { players, playersById },
  onChange,
}: SubFieldsProps): ReactElement {
  const [outId, setOutId] = useState<string>();
  const { subs } = point;
  const { onField } = replayPoint(point);
  const [playing, bench] = partition(players, ({ id }) => onField.includes(id));

  const renderSub = (sub: Substitution, at: number): ReactElement => {
    const entering = playerName(playersById, sub.inId);
    const replaced = t('feed.point.subFor', { player: playerName(playersById, sub.outId) });
    const remove = (
      <IconButton
        icon="trash-outline"
        color="danger"
        label={t('feed.point.removeSub', { player: entering })}
        onPress={() => onChange({ subs: subs.filter((other) => other !== sub) })}
      />
    );
    return <Row key={at} icon="swap-vertical" title={entering} details={[replaced]} trailing={remove} />;
  };

  return (
    <>
      {subs.length > 0 && <Card marginTop="l">{subs.map(renderSub)}</Card>}
      {playing.length === 0 && <Notice tone="accent" message={t('feed.point.noLine')} />}
      {subs.length < MAX_SUBS && (
        <PlayerChips
          label={t('feed.point.subOff')}
          hint={t('feed.point.subHint')}
          players={playing.filter(({ id }) => outId === undefined || id === outId)}
          pickedIds={outId === undefined ? [] : [outId]}
          onToggle={(id) => setOutId(id === outId ? undefined : id)}
        />
      )}
      {outId !== undefined && (
        <PlayerChips
          label={t('feed.point.subOn')}
          players={bench.filter(({ active }) => active)}
          pickedIds={[]}
          onToggle={(inId) => {
            onChange({ subs: [...subs, lateSub(outcome, outId, inId)] });
            setOutId(undefined);
          }}
        />
      )}
    </>
  );
}
