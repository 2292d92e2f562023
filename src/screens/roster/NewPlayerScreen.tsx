import type { ReactElement } from 'react';
import { PlayerForm } from '../../components/roster/PlayerForm';
import { usePlayerCommands } from '../../hooks/usePlayers';
import type { ScreenProps } from '../../types/navigation';
import { TeamGate } from '../shared/gates';

export function NewPlayerScreen({ navigation, route }: ScreenProps<'NewPlayer'>): ReactElement {
  const { teamId } = route.params;
  const { addPlayer } = usePlayerCommands(teamId);
  return (
    <TeamGate teamId={teamId} needs="editor">
      {(view) => (
        <PlayerForm
          view={view}
          onSubmit={(values) => {
            addPlayer(values);
            navigation.goBack();
          }}
          onSubmitAndStay={addPlayer}
        />
      )}
    </TeamGate>
  );
}
