import isEqual from 'lodash/isEqual';
import { useState, type ReactElement } from 'react';
import type { PlayDetails } from '../../engine/legality';
import { knockOns, type Links } from '../../engine/repair';
import { t } from '../../i18n';
import type { TeamView } from '../../types/views';
import { Box, Button, Sheet } from '../ui';
import { ChainOption } from './ChainOption';
import { PlayFields } from './PlayFields';
import { InsertButtons, SaveOrDelete } from './SheetActions';

interface PlaySheetProps {
  initial: PlayDetails;
  links: Links;
  lineIds: readonly string[];
  team: TeamView;
  /** Absent for a play that is being added. */
  existing?: { onDelete: () => void; onInsert: (offset: 0 | 1) => void };
  onSave: (play: PlayDetails, keepsChain: boolean) => void;
  onClose: () => void;
}

export function PlaySheet({
  initial,
  links,
  lineIds,
  team,
  existing,
  onSave,
  onClose,
}: PlaySheetProps): ReactElement {
  const [edited, setEdited] = useState<PlayDetails>();
  const [keepsChain, setKeepsChain] = useState(true);
  const play = edited ?? initial;
  const changes = edited ? knockOns(links, edited) : [];
  const handleSave = (): void => onSave(play, keepsChain && changes.length > 0);

  // What Save does to other plays is pinned with it, so that it cannot be scrolled out of sight.
  const footer = (
    <Box flex={1} gap="s">
      <ChainOption
        knockOns={changes}
        players={team.playersById}
        value={keepsChain}
        onChange={setKeepsChain}
      />
      {existing ? (
        <Box flexDirection="row" gap="s">
          <SaveOrDelete onSave={handleSave} onDelete={existing.onDelete} />
        </Box>
      ) : (
        <Button label={t('feed.play.confirmAdd')} onPress={handleSave} />
      )}
    </Box>
  );
  return (
    <Sheet title={t(existing ? 'feed.play.edit' : 'feed.play.add')} onClose={onClose} footer={footer}>
      <PlayFields play={play} team={team} lineIds={lineIds} onChange={setEdited} />
      {existing && changes.length === 0 && (
        <InsertButtons subject="play" disabled={!isEqual(play, initial)} onInsert={existing.onInsert} />
      )}
    </Sheet>
  );
}
