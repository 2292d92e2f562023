import isEqual from 'lodash/isEqual';
import { memo, type ReactElement } from 'react';
import { ACTION_RULES, isTagLocked } from '../../engine/legality';
import { t } from '../../i18n';
import { TAGS, type ActionType, type Tag } from '../../types/records';
import { Box, Chip } from '../ui';
import { TRACKER_CHIP } from './sizes';

interface TagChipProps {
  tag: Tag;
  selected: boolean;
  disabled: boolean;
  onToggle: (tag: Tag) => void;
}

const TagChip = memo(function TagChip({ tag, selected, disabled, onToggle }: TagChipProps): ReactElement {
  return (
    <Chip
      role="checkbox"
      {...TRACKER_CHIP}
      label={t(`plays.tag.${tag}`)}
      selected={selected}
      disabled={disabled}
      staysLegible={selected}
      onPress={() => onToggle(tag)}
      flexGrow={1}
      flexShrink={1}
      paddingHorizontal="xs"
      maxFontScale={1.1}
    />
  );
});

interface TagChipsProps {
  type: ActionType;
  tags: readonly Tag[];
  onToggle: (tag: Tag) => void;
}

export const TagChips = memo(function TagChips({ type, tags, onToggle }: TagChipsProps): ReactElement {
  // Tagging a block as a Callahan makes it one.
  const offered = ACTION_RULES[type === 'block' ? 'callahan' : type].tags;
  return (
    <Box role="group" aria-label={t('tracker.tags')} flexDirection="row" gap="xs">
      {TAGS.map((tag) => (
        <TagChip
          key={tag}
          tag={tag}
          selected={tags.includes(tag)}
          disabled={!offered.includes(tag) || isTagLocked(type, tag)}
          onToggle={onToggle}
        />
      ))}
    </Box>
  );
}, isEqual);
