import { useRef, type ReactElement } from 'react';
import type { View } from 'react-native';
import { RecapPicture } from '../../components/recap/RecapPicture';
import { Box, Button, Notice, Sheet } from '../../components/ui';
import type { GameReplay } from '../../engine/replay';
import { gameStats } from '../../engine/stats';
import { useSharePicture } from '../../hooks/useExports';
import { t } from '../../i18n';
import type { TeamView } from '../../types/views';
import { toCalendarDate } from '../../utils/dates';
import { CsvButtons } from '../stats/CsvButtons';

interface ShareSheetProps {
  replay: GameReplay;
  view: TeamView;
  onClose: () => void;
}

export function ShareSheet({ replay, view, onClose }: ShareSheetProps): ReactElement {
  const { startedAt, opponent } = replay.game;
  const subject = t('sharing.gameFile', { date: toCalendarDate(startedAt), team: view.team.name, opponent });
  const picture = useRef<View>(null);
  const { mutate, isPending, isError } = useSharePicture(subject, picture);
  const footer = (
    <Box flex={1} gap="s">
      {isError && <Notice tone="danger" message={t('sharing.failed')} marginTop="none" />}
      <Button icon="image-outline" label={t('sharing.picture')} busy={isPending} onPress={mutate} />
      <CsvButtons source={{ subject, games: [replay], stats: gameStats(replay), roster: view.playersById }} />
    </Box>
  );
  return (
    <Sheet title={t('sharing.title')} onClose={onClose} footer={footer}>
      <RecapPicture ref={picture} replay={replay} view={view} />
    </Sheet>
  );
}
