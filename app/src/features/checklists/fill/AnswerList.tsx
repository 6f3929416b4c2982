import type { ChecklistAnswer, ChecklistAnswers, ChecklistItem } from '@kezek/domain';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PhotoStrip } from '../../../common/photos/PhotoStrip';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { layoutStyles } from '../../../components/layoutStyles';
import { StatusChip } from '../../../components/StatusChip';
import { Text } from '../../../components/Text';
import { NO_OPTION, YES_OPTION } from './YesNoControl';

function AnswerRow({ item, answer }: { item: ChecklistItem; answer: ChecklistAnswer | undefined }): ReactNode {
  const { t } = useTranslation();

  if (typeof answer === 'boolean') {
    const { icon, tone, labelKey } = answer ? YES_OPTION : NO_OPTION;
    return (
      <View style={layoutStyles.row}>
        <Text style={layoutStyles.fill}>{item.text}</Text>
        <StatusChip icon={icon} tone={tone} label={t(labelKey)} />
      </View>
    );
  }

  return (
    <View style={layoutStyles.stack}>
      <Text>{item.text}</Text>
      {Array.isArray(answer) && <PhotoStrip photoIds={answer} />}
      {typeof answer === 'string' && answer !== '' && (
        <Text variant="bodyStrong" selectable>
          {answer}
        </Text>
      )}
      {!answer?.length && <Text tone="neutral">{t('checklists.fill.noAnswer')}</Text>}
    </View>
  );
}

/** Read-only. */
export function AnswerList({ items, answers }: { items: ChecklistItem[]; answers: ChecklistAnswers }): ReactNode {
  return (
    <Card>
      {items.map((item, index) => (
        <Fragment key={item.id}>
          {index > 0 && <Divider />}
          <AnswerRow item={item} answer={answers[item.id]} />
        </Fragment>
      ))}
    </Card>
  );
}
