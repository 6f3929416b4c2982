import { DAY_MS } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ActionItem } from '../../common/ActionItem';
import { IdCardIcon } from '../../components/icons';
import { useFormatters } from '../../data/useFormatters';
import { useNow } from '../../data/useNow';
import { usePassLists } from './usePassLists';

/** Visits that await approval and start within a day. */
export function usePassActionItems(): ActionItem[] {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const nowMs = useNow();
  const pendingPasses = usePassLists().data?.pending ?? [];

  return pendingPasses
    .filter((pass) => pass.validFrom < nowMs + DAY_MS)
    .map((pass) => ({
      id: `pass-${pass.id}`,
      urgency: pass.validFrom <= nowMs ? 'high' : 'normal',
      since: pass.validFrom,
      icon: IdCardIcon,
      tone: 'warning',
      title: t('passes.notifications.approvalRequested'),
      subtitle: `${pass.visitorName} · ${formatDateTime(pass.validFrom)}`,
      onPress: () => navigation.navigate('PassCheck', { code: pass.code }),
      action: t('common.open'),
    }));
}
