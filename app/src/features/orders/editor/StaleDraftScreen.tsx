import { getSessionIndex, type Table } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen, ScrollContent } from '../../../common/Screen';
import { Button } from '../../../components/Button';
import { layoutStyles } from '../../../components/layoutStyles';
import { Notice } from '../../../components/Notice';
import { formatTableName } from '../orderText';
import { EMPTY_ORDER_DRAFT, type OrderDraft } from './orderDraft';
import { ReadOnlyDraftCard } from './ReadOnlyDraftCard';
import type { DraftChanger } from './useChangeOrderDraft';

interface StaleDraftScreenProps {
  table: Table;
  draft: OrderDraft;
  changeDraft: DraftChanger;
}

/** Asks about a draft from an ended session. It is not deleted unasked, because guests who prepaid may still want it. */
export function StaleDraftScreen({ table, draft, changeDraft }: StaleDraftScreenProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen
      title={t('orders.newOrder')}
      subtitle={formatTableName(t, table.label)}
      footer={
        <View style={layoutStyles.row}>
          <Button
            label={t('orders.editor.stale.keep')}
            variant="surface"
            onPress={() => changeDraft(() => ({ sessionIndex: getSessionIndex(table) }))}
          />
          <Button
            label={t('orders.editor.stale.discard')}
            style={layoutStyles.fill}
            onPress={() => changeDraft(() => EMPTY_ORDER_DRAFT)}
          />
        </View>
      }
    >
      <ScrollContent>
        <Notice tone="warning" title={t('orders.editor.stale.title')} text={t('orders.editor.stale.text')} />
        <ReadOnlyDraftCard lines={draft.lines} allergy={draft.guestAllergy.trim()} comment={draft.comment} />
      </ScrollContent>
    </Screen>
  );
}
