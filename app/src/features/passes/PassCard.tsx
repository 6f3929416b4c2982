import type { VisitPass } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { ClockIcon, ForbiddenIcon, LoginIcon, LogoutIcon, WarningIcon } from '../../components/icons';
import { layoutStyles } from '../../components/layoutStyles';
import { ListRow } from '../../components/ListRow';
import { StatusChip } from '../../components/StatusChip';
import { useFormatters } from '../../data/useFormatters';
import { PassDecisionButtons } from './PassDecisionButtons';
import { formatValidity, formatVisit } from './passText';
import { RecordExitButton } from './RecordExitButton';

interface PassCardProps {
  pass: VisitPass;
  isExpired: boolean;
  onRefusePress: (pass: VisitPass) => void;
}

export const PassCard = memo(function PassCard({ pass, isExpired, onRefusePress }: PassCardProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const lastEntry = pass.entries.at(-1);

  return (
    <Card>
      <ListRow
        leading={<Avatar name={pass.visitorName} />}
        title={pass.visitorName}
        subtitle={[pass.purpose, pass.hostName].filter(Boolean).join(' · ')}
        maxLineCount={2}
        hasChevron
        onPress={() => navigation.navigate('PassCheck', { code: pass.code })}
      />
      <View style={layoutStyles.wrappingRow}>
        {!pass.isInside && <StatusChip icon={ClockIcon} label={formatValidity(formatters, pass)} />}
        {lastEntry && (
          <StatusChip
            tone={pass.isInside ? 'info' : 'neutral'}
            icon={pass.isInside ? LoginIcon : LogoutIcon}
            label={formatVisit(t, formatters, lastEntry)}
          />
        )}
        {isExpired && <StatusChip tone="danger" icon={WarningIcon} label={t('passes.reasons.expired')} />}
        {pass.status === 'refused' && (
          <StatusChip tone="danger" icon={ForbiddenIcon} label={t('passes.reasons.refused')} />
        )}
      </View>
      {pass.status === 'pending' && <PassDecisionButtons pass={pass} size="compact" onRefusePress={onRefusePress} />}
      {pass.isInside && <RecordExitButton pass={pass} size="compact" />}
    </Card>
  );
});
