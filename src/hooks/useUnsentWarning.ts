import { t } from '../i18n';
import { useStoreValue } from './useStoreValue';

/** Says what only this device has, local-only games included, of one team or of all. Null when there is nothing. */
export function useUnsentWarning(teamId?: string): string | null {
  return useStoreValue(({ summaries }) => {
    const waiting = [...summaries.values()].filter(
      (summary) => summary.unsent > 0 && (!teamId || summary.teamId === teamId),
    );
    if (waiting.length === 0) return null;
    const count = waiting.filter(({ game }) => game).length;
    if (count === 0) return t('account.unsent.other');
    return t(count < waiting.length ? 'account.unsent.both' : 'account.unsent.games', { count });
  });
}
