import type { ReactElement } from 'react';
import { Box, Surface } from './restyle';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'details' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so it is an easy target and has one name. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  const knob = (
    <Surface
      variant="pill"
      width={48}
      height={30}
      paddingHorizontal="xs"
      justifyContent="center"
      alignItems={value ? 'flex-end' : 'flex-start'}
      backgroundColor={value ? 'accent' : 'muted'}
      borderColor={value ? 'accent' : 'outline'}
    >
      <Box width={20} height={20} borderRadius="pill" backgroundColor={value ? 'onFill' : 'outline'} />
    </Surface>
  );
  return <Row {...row} role="switch" selected={value} onPress={() => onChange(!value)} trailing={knob} />;
}
