import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { noteTeam } from '../sync/access';
import { useCall, type Call } from './useCall';

/** Notes the team at once, so that its first sync shows before the listener has heard of it. */
export function useJoinTeam(): Call<'joinTeam'> {
  const { store } = useSession();
  return useCall('joinTeam', ({ membership: { teamId, role, playerId } }) => {
    if (!store.roleIn(teamId)) noteTeam(store, teamId, { role, playerId });
  });
}

/** Notes the new code at once, so that the retired one cannot be shared. */
export function useReplaceInvite(): Call<'replaceInvite'> {
  const { store } = useSession();
  return useCall('replaceInvite', ({ inviteCode }, { teamId }) => {
    if (store.roleIn(teamId) === 'owner') noteTeam(store, teamId, { inviteCode });
  });
}

export function useCopyCode(): UseMutationResult<void, Error, string> {
  const { sharing } = useServices();
  return useMutation({ mutationFn: (code) => sharing.copyText(code) });
}

/** Opens the share sheet. A browser may have none, and then the text is copied. */
export function useShareInvitation(): UseMutationResult<{ wasCopied: boolean }, Error, string> {
  const { sharing } = useServices();
  return useMutation({
    mutationFn: (text) =>
      sharing.shareText(text).then(
        () => ({ wasCopied: false }),
        async ({ name }: Error) => {
          // A browser also rejects when the user closes its sheet.
          if (name === 'AbortError') return { wasCopied: false };
          await sharing.copyText(text);
          return { wasCopied: true };
        },
      ),
  });
}
