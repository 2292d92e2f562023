import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

interface ChoiceRowProps extends Pick<RowProps, 'title' | 'details' | 'leading' | 'label'> {
  selected: boolean;
  onPress: () => void;
}

/** One of a list of options, ticked when chosen. */
export function ChoiceRow(props: ChoiceRowProps): ReactElement {
  return (
    <Row {...props} role="radio" trailing={props.selected && <Icon name="checkmark" color="accent" />} />
  );
}
