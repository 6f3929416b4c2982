import { MODULE_NAMES } from '@kezek/domain';
import { Badge, Group, SimpleGrid, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/Page';
import { Section } from '../../components/Section';
import { useSession } from '../../data/contexts';
import { ApiKeySection } from './ApiKeySection';
import { WorkdaySection } from './WorkdaySection';

export function SettingsPage(): ReactNode {
  const { t } = useTranslation();
  const { name, timezone, currency, enabledModules } = useSession().business;

  return (
    <Page title={t('settings.title')} subtitle={[name, timezone, currency].join(' · ')}>
      <SimpleGrid cols={{ base: 1, md: 2 }} spacing={12}>
        <Stack gap={12}>
          <WorkdaySection />
          <ApiKeySection />
        </Stack>
        <Section title={t('settings.modules')}>
          <Text size="sm" c="dimmed">
            {t('settings.modulesHint')}
          </Text>
          {MODULE_NAMES.map((moduleName) => (
            <Group key={moduleName} justify="space-between" mih={36}>
              <Text size="sm" fw={600}>
                {t(`modules.${moduleName}`)}
              </Text>
              {enabledModules.includes(moduleName) ? (
                <Badge color="success">{t('settings.enabled')}</Badge>
              ) : (
                <Badge>{t('settings.disabled')}</Badge>
              )}
            </Group>
          ))}
        </Section>
      </SimpleGrid>
    </Page>
  );
}
