import type { ServiceWindow } from '@kezek/domain';
import { SimpleGrid } from '@mantine/core';
import { Monitor, Ticket } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createNameForm } from '../../components/createNameForm';
import { Page } from '../../components/Page';
import { RecordSection } from '../../components/RecordSection';
import { useActiveRecords } from '../../data/documents';
import { ServiceWindowForm } from './ServiceWindowForm';

const QueueServiceForm = createNameForm('saveQueueService', 'queueServices.item');

export function QueuePage(): ReactNode {
  const { t } = useTranslation();
  const services = useActiveRecords('queueServices');

  function describeWindow({ serviceIds }: ServiceWindow): string {
    return services.flatMap(({ id, name }) => (serviceIds.includes(id) ? name : [])).join(' · ');
  }

  return (
    <Page title={t('modules.queue')} subtitle={t('queueServices.subtitle')}>
      <SimpleGrid cols={{ base: 1, md: 2 }} spacing={12}>
        <RecordSection collectionName="queueServices" icon={Ticket} form={QueueServiceForm} />
        <RecordSection
          collectionName="windows"
          icon={Monitor}
          form={ServiceWindowForm}
          describeRecord={describeWindow}
        />
      </SimpleGrid>
    </Page>
  );
}
