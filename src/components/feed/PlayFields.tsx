import xor from 'lodash/xor';
import { useState, type ReactElement } from 'react';
import { ACTION_RULES, conformPlay, isTagLocked, type PlayDetails } from '../../engine/legality';
import { retype } from '../../engine/repair';
import { t } from '../../i18n';
import { playerName } from '../../i18n/playText';
import { ACTION_TYPES, type ActionType } from '../../types/records';
import type { TeamView } from '../../types/views';
import { PlayerPicker } from '../roster/PlayerPicker';
import { Box, Chip, ChipGroup, Field } from '../ui';
import { PartTabs } from './PartTabs';

/** Four rows of chips, so that the sheet keeps its height from part to part. */
const CHOICES_HEIGHT = 200;

type PlayerPart = 'actorId' | 'receiverId';

function playerParts(type: ActionType): { name: PlayerPart; label: string }[] {
  const { actor, hasReceiver } = ACTION_RULES[type];
  if (!actor) return [];
  const first = { name: 'actorId', label: t(`feed.play.parts.${actor}`) } as const;
  const label = t(`feed.play.parts.${type === 'goal' ? 'scorer' : 'receiver'}`);
  return hasReceiver ? [first, { name: 'receiverId', label }] : [first];
}

function unnamedPart(play: PlayDetails): PlayerPart | undefined {
  return playerParts(play.type).find(({ name }) => play[name] === null)?.name;
}

interface PlayFieldsProps {
  play: PlayDetails;
  team: TeamView;
  lineIds: readonly string[];
  onChange: (play: PlayDetails) => void;
}

/** A play's type, players and tags. It opens on, and moves on to, whoever is still unnamed. */
export function PlayFields({ play, team, lineIds, onChange }: PlayFieldsProps): ReactElement {
  const parts = playerParts(play.type).map((part) => ({
    ...part,
    value: playerName(team.playersById, play[part.name]),
  }));
  const [selected, setSelected] = useState<PlayerPart | 'type'>(
    unnamedPart(play) ?? parts.at(-1)?.name ?? 'type',
  );
  const part = parts.find(({ name }) => name === selected);
  const typeLabel = t('feed.play.parts.type');
  const { tags } = ACTION_RULES[play.type];

  const handlePick = (picked: PlayDetails): void => {
    onChange(picked);
    if (selected !== 'receiverId') setSelected(unnamedPart(picked) ?? selected);
  };

  return (
    <>
      <PartTabs
        parts={[{ name: 'type', label: typeLabel, value: t(`plays.type.${play.type}`) }, ...parts]}
        selected={selected}
        onSelect={setSelected}
      />
      <Box marginTop="m" minHeight={CHOICES_HEIGHT}>
        {part ? (
          <PlayerPicker
            key={part.name}
            label={part.label}
            players={team.players}
            lineIds={lineIds}
            value={play[part.name]}
            disabledId={part.name === 'actorId' ? play.receiverId : play.actorId}
            onChange={(playerId) => handlePick({ ...play, [part.name]: playerId })}
          />
        ) : (
          <ChipGroup role="radiogroup" label={typeLabel}>
            {ACTION_TYPES.map((type) => (
              <Chip
                key={type}
                role="radio"
                label={t(`plays.type.${type}`)}
                selected={type === play.type}
                onPress={() => handlePick(retype(play, type))}
              />
            ))}
          </ChipGroup>
        )}
      </Box>
      {tags.length > 0 && (
        <Field label={t('feed.play.tags')}>
          <ChipGroup label={t('feed.play.tags')}>
            {tags.map((tag) => (
              <Chip
                key={tag}
                role="checkbox"
                label={t(`plays.tag.${tag}`)}
                selected={play.tags.includes(tag)}
                disabled={isTagLocked(play.type, tag)}
                staysLegible
                onPress={() => onChange(conformPlay({ ...play, tags: xor(play.tags, [tag]) }))}
              />
            ))}
          </ChipGroup>
        </Field>
      )}
    </>
  );
}
