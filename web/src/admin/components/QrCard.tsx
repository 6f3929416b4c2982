import { Box, Paper, Stack, Text, Title } from '@mantine/core';
import { Printer, Refresh2 } from 'iconsax-reactjs';
import { QRCodeSVG } from 'qrcode.react';
import { useState, type ReactNode } from 'react';
import { flushSync } from 'react-dom';
import { useTranslation } from 'react-i18next';
import { ActionMenu, type Action } from './controls';
import { openConfirmation } from './dialogs';

interface QrCardProps {
  overline: string;
  title: string;
  payload: string;
  caption: string;
  actions?: Action[];
  onReplaceCode: () => Promise<unknown>;
  children: ReactNode;
}

/** One code of a `.qr-sheet`, as it is printed. */
export function QrCard({
  overline,
  title,
  payload,
  caption,
  actions = [],
  onReplaceCode,
  children,
}: QrCardProps): ReactNode {
  const { t } = useTranslation();
  const [isPrinting, setIsPrinting] = useState(false);

  function handlePrint(): void {
    flushSync(() => setIsPrinting(true));
    window.addEventListener('afterprint', () => setIsPrinting(false), { once: true });
    window.print();
  }

  function handleReplace(): void {
    openConfirmation({
      title: t('codes.replaceTitle', { name: title }),
      text: t('codes.replaceText'),
      confirmLabel: t('codes.replace'),
      onConfirm: onReplaceCode,
    });
  }

  return (
    <Paper component="article" aria-label={title} className="qr-card" mod={{ printing: isPrinting }} p="md">
      <Box pos="absolute" top={10} right={10} className="screen-only">
        <ActionMenu
          actions={[
            { label: t('codes.printOne'), icon: Printer, onClick: handlePrint },
            { label: t('codes.replace'), icon: Refresh2, onClick: handleReplace },
            ...actions,
          ]}
        />
      </Box>
      <Stack align="center" gap={4}>
        <Text c="dimmed" size="xs" px={32}>
          {overline}
        </Text>
        <Title order={2} fz={20}>
          {title}
        </Title>
        <QRCodeSVG value={payload} title={title} size={176} level="M" marginSize={3} style={{ borderRadius: 12 }} />
        <Text c="dimmed" size="xs">
          {caption}
        </Text>
        {children}
      </Stack>
    </Paper>
  );
}
