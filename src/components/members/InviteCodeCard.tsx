import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { Box, Surface, Text } from '../ui';

interface InviteCodeCardProps {
  teamName: string;
  code: string;
}

export function InviteCodeCard({ teamName, code }: InviteCodeCardProps): ReactElement {
  const characters = [...code];
  return (
    <Surface
      variant="card"
      marginTop="xl"
      paddingHorizontal="l"
      paddingVertical="xl"
      alignItems="center"
      gap="l"
    >
      <Text variant="heading" role="heading" aria-level={2} textAlign="center" maxWidth="100%">
        {teamName}
      </Text>
      {/* The spaces make a screen reader spell the code out. */}
      <Box
        accessible
        role="img"
        aria-label={`${t('members.invite.code')} ${characters.join(' ')}`}
        flexDirection="row"
        gap="xs"
        width="100%"
        maxWidth={360}
      >
        {characters.map((character, at) => (
          <Surface
            key={at}
            variant="card"
            backgroundColor="accentTint"
            borderColor="accent"
            flex={1}
            paddingVertical="m"
          >
            <Text variant="scoreSmall" color="accent" textAlign="center" maxFontSizeMultiplier={1.3}>
              {character}
            </Text>
          </Surface>
        ))}
      </Box>
      <Text variant="caption" textAlign="center" maxWidth={360}>
        {t('members.invite.how')}
      </Text>
    </Surface>
  );
}
