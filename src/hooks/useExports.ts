import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { toUint8Array } from 'js-base64';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { playByPlayCsv } from '../csv/export/playByPlay';
import { playerStatsCsv } from '../csv/export/playerStats';
import type { Stats } from '../engine/counts';
import type { GameReplay, GameSummary } from '../engine/replay';
import { t } from '../i18n';
import { exportWords } from '../i18n/exportWords';
import { gameKey } from '../store/ledger';
import type { Store } from '../store/store';
import { replayOf } from '../store/views';
import type { PlayersById } from '../types/views';
import { fileName } from '../utils/fileName';

export type CsvKind = 'players' | 'plays';

/** One game, or the games of a filter. */
export interface ExportSource {
  /** What the file's name begins with. */
  subject: string;
  games: readonly GameSummary[];
  stats: Stats;
  roster: PlayersById;
}

async function readReplays(store: Store, games: readonly GameSummary[]): Promise<GameReplay[]> {
  const replays: GameReplay[] = [];
  for (const { game } of games) {
    const replay = await store.using(gameKey(game.id), (ledger) => ledger && replayOf(ledger));
    if (replay) replays.push(replay);
  }
  return replays;
}

export function useShareCsv({
  subject,
  games,
  stats,
  roster,
}: ExportSource): UseMutationResult<void, Error, CsvKind> {
  const { sharing } = useServices();
  const { store } = useSession();
  return useMutation({
    mutationFn: async (kind) => {
      const content =
        kind === 'players'
          ? playerStatsCsv(stats, roster, exportWords)
          : playByPlayCsv(await readReplays(store, games), roster, exportWords);
      const name = fileName(subject, t(`sharing.file.${kind}`), 'csv');
      await sharing.shareFile({ name, mimeType: 'text/csv', content });
    },
  });
}

/** Shares a view as it is drawn. */
export function useSharePicture(
  subject: string,
  view: RefObject<View | null>,
): UseMutationResult<void, Error, void> {
  const { sharing } = useServices();
  return useMutation({
    mutationFn: async () => {
      const content = toUint8Array(await captureRef(view, { format: 'png', result: 'base64' }));
      const name = fileName(subject, t('sharing.file.picture'), 'png');
      await sharing.shareFile({ name, mimeType: 'image/png', content });
    },
  });
}
