import { useNavigation } from '@react-navigation/native';
import { Children, type ReactElement, type ReactNode } from 'react';
import { TARGET } from '../../config/theme';
import { t } from '../../i18n';
import { IconButton } from './IconButton';
import { Box, Surface, Text } from './restyle';

export function BackButton(): ReactElement {
  const navigation = useNavigation();
  return <IconButton icon="chevron-back" label={t('common.back')} onPress={() => navigation.goBack()} />;
}

interface HeaderProps {
  title: string;
  hasBack: boolean;
  actions?: ReactNode;
}

export function Header({ title, hasBack, actions }: HeaderProps): ReactElement {
  const sideWidth = TARGET * Math.max(1, Children.toArray(actions).length);
  return (
    <Surface
      variant="ruleBelow"
      flexDirection="row"
      alignItems="center"
      minHeight={52}
      paddingHorizontal="xs"
    >
      <Box width={sideWidth}>{hasBack && <BackButton />}</Box>
      <Text variant="subheading" role="heading" flex={1} textAlign="center" numberOfLines={1}>
        {title}
      </Text>
      <Box minWidth={sideWidth} flexDirection="row" justifyContent="flex-end">
        {actions}
      </Box>
    </Surface>
  );
}
