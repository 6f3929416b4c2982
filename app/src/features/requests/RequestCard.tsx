import { formatRequestTitle, type ServiceRequest } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConversationChips } from '../../common/conversation/ConversationChips';
import { Card } from '../../components/Card';
import { GalleryIcon, ProfileIcon } from '../../components/icons';
import { layoutStyles } from '../../components/layoutStyles';
import { ListRow } from '../../components/ListRow';
import { StatusChip } from '../../components/StatusChip';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { DueChip } from './DueChip';
import { REQUEST_STATUS_STYLES } from './requestStatusStyles';
import { TakeRequestButton } from './TakeRequestButton';

interface RequestCardProps {
  request: ServiceRequest;
  isAssigneeShown?: boolean;
}

export const RequestCard = memo(function RequestCard({ request, isAssigneeShown = true }: RequestCardProps): ReactNode {
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const { assigneeName, photoIds } = request;
  const { icon, tone } = REQUEST_STATUS_STYLES[request.status];

  return (
    <Card style={styles.card}>
      <ListRow
        icon={isNarrowScreen ? undefined : icon}
        tone={tone}
        title={formatRequestTitle(request)}
        subtitle={request.description}
        maxLineCount={2}
        hasChevron
        onPress={() => navigation.navigate('Request', { requestId: request.id })}
      />
      <View style={layoutStyles.row}>
        <View style={[layoutStyles.wrappingRow, layoutStyles.fill]}>
          <DueChip request={request} />
          {isAssigneeShown && assigneeName !== null && <StatusChip label={assigneeName} icon={ProfileIcon} />}
          {photoIds.length > 0 && <StatusChip label={String(photoIds.length)} icon={GalleryIcon} />}
          <ConversationChips threadType="request" threadId={request.id} />
        </View>
        {request.status === 'new' && <TakeRequestButton request={request} size="compact" />}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({ card: { gap: 8, paddingVertical: 14 } });
