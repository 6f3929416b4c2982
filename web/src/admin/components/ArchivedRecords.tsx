import { getRecordName, sortRecords, type ArchivableCollectionName } from '@kezek/domain';
import { Button, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../data/commands';
import { useDocuments } from '../data/documents';

export function ArchivedRecords({ collectionName }: { collectionName: ArchivableCollectionName }): ReactNode {
  const { t } = useTranslation();
  const records = sortRecords(useDocuments(collectionName).filter((record) => record.isArchived));
  const restoration = useCommand('setRecordArchived');

  if (records.length === 0) return null;
  return (
    <details className="screen-only">
      <Text component="summary" c="dimmed" size="xs" fw={600} p="xs" style={{ cursor: 'pointer' }}>
        {t('records.archived', { count: records.length })}
      </Text>
      {records.map((record) => (
        <Group key={record.id} justify="space-between" wrap="nowrap" pl="xs" maw={480}>
          <Text size="sm">{getRecordName(record)}</Text>
          <Button
            variant="subtle"
            color="accent"
            flex="none"
            loading={restoration.isPending && restoration.variables.id === record.id}
            onClick={() => restoration.mutate({ collectionName, id: record.id, isArchived: false })}
          >
            {t('records.restore')}
          </Button>
        </Group>
      ))}
    </details>
  );
}
