import { getRecordName, type ArchivableCollectionName, type ArchivableRecord } from '@kezek/domain';
import { Group, Table, Text } from '@mantine/core';
import { ArchiveBox, Edit2 } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../data/commands';
import { IconButton } from './controls';

export interface RecordRowRenderers<Item> {
  /** The line under a record's name. */
  describeRecord?: (record: Item) => string;
  /** What precedes a row's Edit and Archive buttons. */
  renderTrailing?: (record: Item) => ReactNode;
}

interface RecordTableProps<Item> extends RecordRowRenderers<Item> {
  collectionName: ArchivableCollectionName;
  records: Item[];
  onEdit: (record: Item) => void;
}

export function RecordTable<Item extends ArchivableRecord>({
  collectionName,
  records,
  describeRecord,
  renderTrailing,
  onEdit,
}: RecordTableProps<Item>): ReactNode {
  const { t } = useTranslation();
  const archival = useCommand('setRecordArchived');

  return (
    <Table horizontalSpacing={0} tabularNums={false}>
      <Table.Tbody>
        {records.map((record) => (
          <Table.Tr key={record.id}>
            <Table.Td w="100%" pr="xs" style={{ overflowWrap: 'anywhere' }}>
              <Text size="sm" fw={600}>
                {getRecordName(record)}
              </Text>
              <Text size="xs" c="dimmed">
                {describeRecord?.(record)}
              </Text>
            </Table.Td>
            <Table.Td>
              <Group gap={0} justify="flex-end" wrap="nowrap">
                {renderTrailing?.(record)}
                <IconButton label={t('common.edit')} icon={Edit2} onClick={() => onEdit(record)} />
                <IconButton
                  label={t('records.archive')}
                  icon={ArchiveBox}
                  loading={archival.isPending && archival.variables.id === record.id}
                  onClick={() => archival.mutate({ collectionName, id: record.id, isArchived: true })}
                />
              </Group>
            </Table.Td>
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}
