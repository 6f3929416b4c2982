import { getGuestPageUrl, type Table } from '@kezek/domain';
import { Anchor, Paper } from '@mantine/core';
import { ArchiveBox, Category, Edit2 } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ArchivedRecords } from '../../components/ArchivedRecords';
import { AddButton, PrintButton, type Action } from '../../components/controls';
import { openConfirmation } from '../../components/dialogs';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { QrCard } from '../../components/QrCard';
import { useRecordForm } from '../../components/useRecordForm';
import { useCommandQuery, useSendCommand } from '../../data/commands';
import { useFirebase, useSession } from '../../data/contexts';
import { useActiveRecords } from '../../data/documents';
import { TableForm } from './TableForm';

export function TablesPage(): ReactNode {
  const { t } = useTranslation();
  const { httpBaseUrl } = useFirebase();
  const { business } = useSession();
  const tables = useActiveRecords('tables');
  const guestCodes = useCommandQuery('ensureGuestCodes');
  const sendCommand = useSendCommand();
  const { openForm, formElement } = useRecordForm(TableForm);

  function confirmArchival(table: Table): void {
    openConfirmation({
      title: t('tables.named', { label: table.label }),
      text: t('tables.archiveText'),
      confirmLabel: t('records.archive'),
      onConfirm: () => sendCommand('setRecordArchived', { collectionName: 'tables', id: table.id, isArchived: true }),
    });
  }

  function listTableActions(table: Table): Action[] {
    return [
      { label: t('common.edit'), icon: Edit2, onClick: () => openForm(table) },
      { label: t('records.archive'), icon: ArchiveBox, onClick: () => confirmArchival(table) },
    ];
  }

  /** A null `table` is the business's own code. */
  function renderCard(table: Table | null): ReactNode {
    const tableId = table?.id ?? null;
    const code = guestCodes.find((candidate) => candidate.tableId === tableId);
    if (!code) return null;

    const url = getGuestPageUrl(httpBaseUrl, business.id, code.guestToken);
    return (
      <QrCard
        key={tableId}
        overline={business.name}
        title={table ? t('tables.named', { label: table.label }) : t('tables.businessCode')}
        caption={t(table && business.enabledModules.includes('orders') ? 'tables.scanToOrder' : 'tables.scanToCall')}
        payload={url}
        actions={table ? listTableActions(table) : []}
        onReplaceCode={() => sendCommand('replaceGuestCode', { tableId })}
      >
        <Anchor href={url} target="_blank" size="xs" fw={600} className="screen-only">
          {t('tables.openPage')}
        </Anchor>
      </QrCard>
    );
  }

  return (
    <Page
      title={t('tables.title')}
      subtitle={t('tables.subtitle')}
      actions={
        <>
          <PrintButton />
          <AddButton label={t('tables.add')} onClick={() => openForm(null)} />
        </>
      }
    >
      {tables.length === 0 && (
        <Paper p={20} className="screen-only">
          <EmptyState icon={Category} text={t('tables.empty')} />
        </Paper>
      )}
      <div className="qr-sheet">
        {tables.map(renderCard)}
        {business.enabledModules.includes('calls') && renderCard(null)}
      </div>
      <ArchivedRecords collectionName="tables" />
      {formElement}
    </Page>
  );
}
