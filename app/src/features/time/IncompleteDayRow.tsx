import type { WorkDay } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { WarningIcon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../data/useFormatters';

export function IncompleteDayRow({ day: { employeeId, date } }: { day: WorkDay }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();

  return (
    <Card variant="row" onPress={() => navigation.navigate('WorkDay', { employeeId, date })}>
      <ListRow
        icon={WarningIcon}
        tone="warning"
        title={t('time.incompleteTitle')}
        subtitle={formatDate(date, 'long')}
        hasChevron
      />
    </Card>
  );
}
