import type { ReactElement } from 'react';
import { Screen } from '../../components/ui';

export function EventFeedScreen(): ReactElement {
  return <Screen title="Feed">{null}</Screen>;
}
