import type { ReactElement } from 'react';
import { Box, Button, Notice } from '../../components/ui';
import { useShareCsv, type CsvKind, type ExportSource } from '../../hooks/useExports';
import { t } from '../../i18n';

const KINDS: CsvKind[] = ['players', 'plays'];

export function CsvButtons({ source }: { source: ExportSource }): ReactElement {
  const { mutate, variables, isPending, isError } = useShareCsv(source);
  return (
    <>
      <Box flexDirection="row" gap="s">
        {KINDS.map((kind) => (
          <Button
            key={kind}
            kind="secondary"
            label={t(`sharing.button.${kind}`)}
            busy={isPending && variables === kind}
            disabled={isPending}
            onPress={() => mutate(kind)}
            flex={1}
          />
        ))}
      </Box>
      {isError && <Notice tone="danger" message={t('sharing.failed')} marginTop="none" />}
    </>
  );
}
