import { adminCommands } from '@kezek/domain';
import { Button, Stack, Switch, TextInput } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/Section';
import { useSchemaForm } from '../../components/useSchemaForm';
import { useCommand } from '../../data/commands';
import { useSession } from '../../data/contexts';

export function WorkdaySection(): ReactNode {
  const { t } = useTranslation();
  const { dayStartTime, siteRemindersAllowed, enabledModules } = useSession().business;
  const update = useCommand('updateBusinessSettings');
  const form = useSchemaForm(adminCommands.updateBusinessSettings.input, { dayStartTime, siteRemindersAllowed });
  const handleSubmit = form.onSubmit((input) =>
    update.mutate(input, {
      onSuccess: () => notifications.show({ color: 'var(--success)', message: t('settings.saved') }),
    }),
  );

  return (
    <Section title={t('settings.workday')}>
      <form noValidate onSubmit={handleSubmit}>
        <Stack>
          <TextInput
            type="time"
            label={t('settings.dayStart')}
            description={t('settings.dayStartHint')}
            {...form.getInputProps('dayStartTime')}
          />
          {enabledModules.includes('checklists') && (
            <Switch
              label={t('settings.siteReminders')}
              description={t('settings.siteRemindersHint')}
              {...form.getInputProps('siteRemindersAllowed', { type: 'checkbox' })}
            />
          )}
          <Button type="submit" ml="auto" loading={update.isPending}>
            {t('common.save')}
          </Button>
        </Stack>
      </form>
    </Section>
  );
}
