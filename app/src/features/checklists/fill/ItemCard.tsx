import { isItemAnswered, MAX_CHECKLIST_ANSWER_LENGTH, type ChecklistAnswer, type ChecklistItem } from '@kezek/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PhotoField } from '../../../common/photos/PhotoField';
import { Card } from '../../../components/Card';
import { layoutStyles } from '../../../components/layoutStyles';
import { StatusChip } from '../../../components/StatusChip';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import type { UpdateAnswer } from './useRunDraft';
import { YesNoControl } from './YesNoControl';

interface ItemCardProps {
  runId: string;
  item: ChecklistItem;
  index: number;
  answer: ChecklistAnswer | undefined;
  isDisabled: boolean;
  /** Set once Send has been pressed. */
  isValidated: boolean;
  onChange: UpdateAnswer;
}

function AnswerControl({ runId, item, answer, isDisabled, onChange }: ItemCardProps): ReactNode {
  const { t } = useTranslation();

  switch (item.type) {
    case 'bool':
      return (
        <YesNoControl
          label={item.text}
          value={typeof answer === 'boolean' ? answer : undefined}
          isDisabled={isDisabled}
          onChange={(value) => onChange(item.id, () => value)}
        />
      );
    case 'text':
      return (
        <TextField
          label={t('checklists.fill.answer')}
          aria-label={item.text}
          multiline
          editable={!isDisabled}
          value={typeof answer === 'string' ? answer : ''}
          onChangeText={(text) => onChange(item.id, () => text)}
        />
      );
    case 'photo':
      return (
        <PhotoField
          draftKey={`checklist/${runId}/${item.id}`}
          photoIds={Array.isArray(answer) ? answer : []}
          isDisabled={isDisabled}
          onChange={(update) => onChange(item.id, (current) => update(Array.isArray(current) ? current : []))}
        />
      );
  }
}

export const ItemCard = memo(function ItemCard(props: ItemCardProps): ReactNode {
  const { t } = useTranslation();
  const { item, index, answer, isDisabled, isValidated } = props;
  const isAnswered = isItemAnswered(item, answer);
  const isTooLong = typeof answer === 'string' && answer.length > MAX_CHECKLIST_ANSWER_LENGTH;
  const hasError = isTooLong || (isValidated && !isAnswered);
  const unansweredTone = hasError ? 'danger' : 'neutral';

  return (
    <Card>
      <View style={styles.question}>
        <StatusChip label={String(index + 1)} tone={isAnswered ? 'success' : unansweredTone} />
        <Text variant="bodyStrong" style={[layoutStyles.fill, styles.questionText]}>
          {item.text}
        </Text>
      </View>
      <View style={isDisabled && styles.disabledControl}>
        <AnswerControl {...props} />
      </View>
      {hasError && (
        <Text role="alert" variant="label" tone="danger">
          {isTooLong
            ? t('validation.tooLong', { maximum: MAX_CHECKLIST_ANSWER_LENGTH })
            : t(`checklists.fill.required.${item.type}`)}
        </Text>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  question: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  questionText: { paddingTop: 2 },
  disabledControl: { opacity: 0.55 },
});
