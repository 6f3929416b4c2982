import type { RunOutcome } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { useFormatters } from '../../../data/useFormatters';
import { RUN_APPEARANCES } from '../runAppearances';

interface RunOutcomeRowProps extends RunOutcome {
  /** The first row of a date carries its title. */
  isFirstOfDate: boolean;
}

/** A missed run has no answers, so only the others open. */
export const RunOutcomeRow = memo(function RunOutcomeRow(props: RunOutcomeRowProps): ReactNode {
  const { checklist, date, status, isLate, isFirstOfDate } = props;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const { icon, tone } = RUN_APPEARANCES[status];
  const canOpen = status !== 'missed';

  return (
    <>
      {isFirstOfDate && <SectionTitle>{formatDate(date, 'long')}</SectionTitle>}
      <Card
        variant="row"
        onPress={canOpen ? () => navigation.navigate('ChecklistFill', { checklistId: checklist.id, date }) : undefined}
      >
        <ListRow
          icon={icon}
          tone={isLate ? 'warning' : tone}
          title={checklist.title}
          subtitle={t(`checklists.statuses.${isLate ? 'late' : status}`)}
          hasChevron={canOpen}
        />
      </Card>
    </>
  );
});
