import type { ChecklistTemplate } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryList } from '../../../../common/QueryList';
import { Screen } from '../../../../common/Screen';
import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { EmptyState } from '../../../../components/EmptyState';
import { AddIcon, CalendarIcon, ClipboardTextIcon, LocationIcon } from '../../../../components/icons';
import { layoutStyles } from '../../../../components/layoutStyles';
import { ListRow } from '../../../../components/ListRow';
import { StatusChip } from '../../../../components/StatusChip';
import { combineQueries } from '../../../../data/queries/combineQueries';
import { useAssignedChecklists } from '../useAssignedChecklists';
import { useChecklistTemplates } from './useChecklistTemplates';
import { useScheduleFormatters } from './useScheduleFormatters';

interface TemplateCardProps {
  template: ChecklistTemplate;
  siteCount: number;
}

const TemplateCard = memo(function TemplateCard({ template, siteCount }: TemplateCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatSchedule } = useScheduleFormatters();
  const navigation = useNavigation();

  return (
    <Card onPress={() => navigation.navigate('ChecklistTemplateEditor', { templateId: template.id })}>
      <ListRow
        icon={template.repeat === 'daily' ? ClipboardTextIcon : CalendarIcon}
        title={template.title}
        subtitle={formatSchedule(template)}
        hasChevron
      />
      <View style={layoutStyles.wrappingRow}>
        <StatusChip label={t('sites.templates.itemCount', { count: template.items.length })} />
        {siteCount > 0 ? (
          <StatusChip label={t('sites.siteCount', { count: siteCount })} />
        ) : (
          <StatusChip tone="warning" label={t('sites.templates.unassigned')} />
        )}
        {template.onSiteOnly && <StatusChip tone="info" icon={LocationIcon} label={t('sites.templates.onSiteOnly')} />}
      </View>
    </Card>
  );
});

export function TemplateListScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rows = combineQueries([useChecklistTemplates(), useAssignedChecklists()], (templates, checklists) =>
    templates.map((template) => ({
      id: template.id,
      template,
      siteCount: checklists.filter(({ templateId }) => templateId === template.id).length,
    })),
  );

  return (
    <Screen
      title={t('sites.templates.title')}
      subtitle={t('sites.templates.subtitle')}
      footer={
        <Button
          label={t('sites.templates.create')}
          icon={AddIcon}
          onPress={() => navigation.navigate('ChecklistTemplateEditor', {})}
        />
      }
    >
      <QueryList
        query={rows}
        renderItem={({ template, siteCount }) => <TemplateCard template={template} siteCount={siteCount} />}
        emptyState={
          <EmptyState
            icon={ClipboardTextIcon}
            title={t('sites.templates.emptyTitle')}
            text={t('sites.templates.emptyText')}
          />
        }
      />
    </Screen>
  );
}
