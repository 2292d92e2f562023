import type { ReactElement } from 'react';
import { Screen } from '../../components/ui';

export function ImportGamesScreen(): ReactElement {
  return <Screen title="ImportGames">{null}</Screen>;
}
