import type { CollectionTypes } from '@kezek/domain';
import type { Icon } from 'iconsax-reactjs';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveRecords } from '../data/documents';
import { ArchivedRecords } from './ArchivedRecords';
import { AddButton } from './controls';
import { EmptyState } from './EmptyState';
import type { RecordFormProps } from './FormModal';
import { RecordTable, type RecordRowRenderers } from './RecordTable';
import { Section } from './Section';
import { useRecordForm } from './useRecordForm';

type ShortListName = 'categories' | 'stations' | 'queueServices' | 'windows' | 'requestTypes';

interface RecordSectionProps<Name extends ShortListName> extends RecordRowRenderers<CollectionTypes[Name]> {
  collectionName: Name;
  icon: Icon;
  form: ComponentType<RecordFormProps<CollectionTypes[Name]>>;
}

/** A card that lists, adds, edits, archives and restores a collection's records. */
export function RecordSection<Name extends ShortListName>({
  collectionName,
  icon,
  form,
  ...rowRenderers
}: RecordSectionProps<Name>): ReactNode {
  const { t } = useTranslation();
  const records = useActiveRecords(collectionName);
  const { openForm, formElement } = useRecordForm(form);
  const messageGroup: ShortListName = collectionName;

  return (
    <Section
      title={t(`${messageGroup}.title`)}
      actions={<AddButton variant="light" label={t('records.add')} onClick={() => openForm(null)} />}
    >
      {records.length === 0 ? (
        <EmptyState icon={icon} text={t(`${messageGroup}.empty`)} />
      ) : (
        <RecordTable collectionName={collectionName} records={records} onEdit={openForm} {...rowRenderers} />
      )}
      <ArchivedRecords collectionName={collectionName} />
      {formElement}
    </Section>
  );
}
