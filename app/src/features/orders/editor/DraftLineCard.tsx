import { MAX_ORDER_LINE_QTY, MAX_ORDER_NOTE_LENGTH } from '@kezek/domain';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { EditIcon, ForbiddenIcon } from '../../../components/icons';
import { layoutStyles } from '../../../components/layoutStyles';
import { Notice } from '../../../components/Notice';
import { Stepper } from '../../../components/Stepper';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../data/useFormatters';
import { formatAllergens } from '../formatAllergens';
import { DraftTextField } from './DraftTextField';
import type { DraftLine } from './orderDraft';

interface DraftLineCardProps {
  line: DraftLine;
  /** The dish is stopped, or has left the menu. */
  isUnavailable: boolean;
  onChange: (lineId: string, changes: Partial<DraftLine>) => void;
}

export const DraftLineCard = memo(function DraftLineCard({
  line,
  isUnavailable,
  onChange,
}: DraftLineCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const [isNoteShown, setIsNoteShown] = useState(line.note !== '');
  const { id, name, qty, note } = line;
  const noteLabel = t('orders.editor.lineNote', { name });

  return (
    <Card variant="row">
      <View style={layoutStyles.wrappingRow}>
        <View style={styles.texts}>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="caption" tone="neutral">
            {[formatMoney(line.price * qty), formatAllergens(t, line.allergens)].filter(Boolean).join(' · ')}
          </Text>
        </View>
        {isUnavailable ? (
          <Button
            label={t('common.remove')}
            accessibilityLabel={`${t('common.remove')}: ${name}`}
            variant="danger"
            size="compact"
            onPress={() => onChange(id, { qty: 0 })}
          />
        ) : (
          <View style={styles.controls}>
            {!isNoteShown && (
              <IconButton icon={EditIcon} variant="secondary" label={noteLabel} onPress={() => setIsNoteShown(true)} />
            )}
            <Stepper
              name={name}
              value={qty}
              minimum={0}
              maximum={MAX_ORDER_LINE_QTY}
              onChange={(nextQty) => onChange(id, { qty: nextQty })}
            />
          </View>
        )}
      </View>
      {isUnavailable && <Notice tone="warning" icon={ForbiddenIcon} title={t('orders.editor.unavailable')} />}
      {isNoteShown && (
        <DraftTextField
          label={noteLabel}
          placeholder={t('orders.editor.lineNotePlaceholder')}
          autoFocus={note === ''}
          maximum={MAX_ORDER_NOTE_LENGTH}
          value={note}
          onChangeText={(text) => onChange(id, { note: text })}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  texts: { flex: 1, minWidth: 90 },
  controls: { flexDirection: 'row', gap: 6, marginLeft: 'auto' },
});
