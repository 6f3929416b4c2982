import { formatAccessCode, sortByName, type CheckPoint } from '@kezek/domain';
import { Paper, Text } from '@mantine/core';
import { Edit2, ScanBarcode, Trash } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton, PrintButton } from '../../components/controls';
import { openConfirmation } from '../../components/dialogs';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { QrCard } from '../../components/QrCard';
import { useRecordForm } from '../../components/useRecordForm';
import { useCommandQuery, useSendCommand } from '../../data/commands';
import { useDocuments } from '../../data/documents';
import { CheckPointForm } from './CheckPointForm';

export function CheckPointsPage(): ReactNode {
  const { t } = useTranslation();
  const points = sortByName(useDocuments('checkPoints'));
  const sites = useDocuments('sites');
  const codes = useCommandQuery('getCheckPointCodes');
  const sendCommand = useSendCommand();
  const { openForm, formElement } = useRecordForm(CheckPointForm);
  const hasSite = sites.some((site) => !site.isArchived);

  function confirmDeletion(point: CheckPoint): void {
    openConfirmation({
      title: point.name,
      text: t('checkPoints.deleteText'),
      confirmLabel: t('records.delete'),
      onConfirm: () => sendCommand('deleteCheckPoint', { pointId: point.id }),
    });
  }

  function renderCard(point: CheckPoint): ReactNode {
    const code = codes.find(({ pointId }) => pointId === point.id);
    if (!code) return null;

    return (
      <QrCard
        key={point.id}
        overline={sites.find(({ id }) => id === point.siteId)?.name ?? ''}
        title={point.name}
        caption={t('checkPoints.caption')}
        payload={code.qrSecret}
        actions={[
          { label: t('common.edit'), icon: Edit2, onClick: () => openForm(point) },
          { label: t('records.delete'), icon: Trash, onClick: () => confirmDeletion(point) },
        ]}
        onReplaceCode={() => sendCommand('replaceCheckPointCode', { pointId: point.id })}
      >
        <Text fz={20} fw={800} lts={1}>
          {formatAccessCode(code.qrSecret)}
        </Text>
      </QrCard>
    );
  }

  return (
    <Page
      title={t('checkPoints.title')}
      subtitle={t('checkPoints.subtitle')}
      actions={
        <>
          {points.length > 0 && <PrintButton />}
          <AddButton label={t('checkPoints.add')} disabled={!hasSite} onClick={() => openForm(null)} />
        </>
      }
    >
      {(points.length === 0 || !hasSite) && (
        <Paper p={20} className="screen-only">
          <EmptyState icon={ScanBarcode} text={t(hasSite ? 'checkPoints.empty' : 'checkPoints.noSites')} />
        </Paper>
      )}
      <div className="qr-sheet">{points.map(renderCard)}</div>
      {formElement}
    </Page>
  );
}
