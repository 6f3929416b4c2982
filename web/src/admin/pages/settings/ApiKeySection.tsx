import { formatDate, getCalendarDate } from '@kezek/domain';
import { Button, Group, Text, TextInput } from '@mantine/core';
import { Key } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../../common/i18n';
import { openConfirmation, showSecret } from '../../components/dialogs';
import { Section } from '../../components/Section';
import { useCommandQuery, useSendCommand } from '../../data/commands';
import { useFirebase, useSession } from '../../data/contexts';

export function ApiKeySection(): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { httpBaseUrl } = useFirebase();
  const { business } = useSession();
  const { createdAt } = useCommandQuery('getApiKeyStatus');
  const sendCommand = useSendCommand();
  const hasKey = createdAt !== null;
  const actionLabel = t(hasKey ? 'apiKey.replace' : 'apiKey.create');

  function confirmNewKey(): void {
    openConfirmation({
      title: t('apiKey.title'),
      text: t(hasKey ? 'apiKey.replaceText' : 'apiKey.purpose'),
      confirmLabel: actionLabel,
      isDestructive: hasKey,
      onConfirm: async () => {
        const { apiKey } = await sendCommand('replaceApiKey', {});
        showSecret({ title: t('apiKey.title'), text: t('apiKey.purpose'), secret: apiKey });
      },
    });
  }

  return (
    <Section title={t('apiKey.title')}>
      <Text size="sm" c="dimmed">
        {t('apiKey.purpose')}
      </Text>
      <TextInput label={t('apiKey.address')} variant="filled" value={`${httpBaseUrl}/api/v1`} readOnly />
      <Group justify="space-between">
        <Text size="sm" fw={600}>
          {hasKey
            ? t('apiKey.createdOn', {
                date: formatDate(getCalendarDate(createdAt, business.timezone), locale, 'withYear'),
              })
            : t('apiKey.missing')}
        </Text>
        <Button variant="light" leftSection={<Key size={18} />} onClick={confirmNewKey}>
          {actionLabel}
        </Button>
      </Group>
    </Section>
  );
}
