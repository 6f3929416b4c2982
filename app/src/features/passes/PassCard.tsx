import type { VisitPass } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConversationChips } from '../../common/conversation/ConversationChips';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { ClockIcon, ForbiddenIcon, LogoutIcon, ProfileTickIcon, WarningIcon } from '../../components/icons';
import { layoutStyles } from '../../components/layoutStyles';
import { ListRow } from '../../components/ListRow';
import { StatusChip } from '../../components/StatusChip';
import { PassDecisionButtons } from './PassDecisionButtons';
import { RecordExitButton } from './RecordExitButton';
import { usePassFormatters } from './usePassFormatters';

interface PassCardProps {
  pass: VisitPass;
  isExpired: boolean;
  onRefusePress: (pass: VisitPass) => void;
}

export const PassCard = memo(function PassCard({ pass, isExpired, onRefusePress }: PassCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatPeriod, formatPresence } = usePassFormatters();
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
        {!pass.isInside && <StatusChip icon={ClockIcon} label={formatPeriod(pass.validFrom, pass.validTo)} />}
        {lastEntry && (
          <StatusChip
            tone={pass.isInside ? 'info' : 'neutral'}
            icon={pass.isInside ? ProfileTickIcon : LogoutIcon}
            label={formatPresence(lastEntry)}
          />
        )}
        {isExpired && <StatusChip tone="danger" icon={WarningIcon} label={t('passes.reasons.expired')} />}
        {pass.status === 'refused' && (
          <StatusChip tone="danger" icon={ForbiddenIcon} label={t('passes.reasons.refused')} />
        )}
        <ConversationChips threadType="visit" threadId={pass.id} />
      </View>
      {pass.status === 'pending' && <PassDecisionButtons pass={pass} size="compact" onRefusePress={onRefusePress} />}
      {pass.isInside && <RecordExitButton pass={pass} size="compact" />}
    </Card>
  );
});
