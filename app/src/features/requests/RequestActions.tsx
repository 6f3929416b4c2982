import { canActOnAssignment, formatRequestTitle, MAX_TEXT_LENGTH, type ServiceRequest } from '@kezek/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextPromptSheet } from '../../common/forms/TextPromptSheet';
import { HandoverSheet } from '../../common/HandoverSheet';
import { Button } from '../../components/Button';
import { ProfileTickIcon, TickCircleIcon } from '../../components/icons';
import { layoutStyles } from '../../components/layoutStyles';
import { useSession } from '../../data/session/sessionContexts';
import { showToast } from '../../services/showToast';
import { TakeRequestButton } from './TakeRequestButton';

/** The docked buttons of an open request, and the sheets that they open. */
export function RequestActions({ request }: { request: ServiceRequest }): ReactNode {
  const { t } = useTranslation();
  const canAct = canActOnAssignment(useSession(), request.assigneeId);
  const [openSheet, setOpenSheet] = useState<'handover' | 'finish' | null>(null);
  const requestId = request.id;

  if (request.status === 'new') return <TakeRequestButton request={request} icon={ProfileTickIcon} />;

  return (
    <View style={layoutStyles.row}>
      {canAct && (
        <Button label={t('common.handover.action')} variant="surface" onPress={() => setOpenSheet('handover')} />
      )}
      <Button
        label={t('requests.finish')}
        icon={TickCircleIcon}
        disabledReason={canAct ? undefined : t('errors.not_assignee')}
        style={layoutStyles.fill}
        onPress={() => setOpenSheet('finish')}
      />
      {openSheet === 'handover' && (
        <HandoverSheet
          title={formatRequestTitle(request)}
          permission="requests.handle"
          assigneeId={request.assigneeId}
          command="handOverRequest"
          buildInput={(colleagueId) => ({ requestId, colleagueId })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'finish' && (
        <TextPromptSheet
          title={formatRequestTitle(request)}
          subtitle={t('requests.resolutionHint')}
          fieldLabel={t('requests.resolution')}
          maxLength={MAX_TEXT_LENGTH}
          suggestions={[t('requests.resolutions.completed'), t('requests.resolutions.withdrawn')]}
          submitLabel={t('requests.finishRequest')}
          command="finishRequest"
          buildInput={(resolution) => ({ requestId, resolution })}
          onClose={() => setOpenSheet(null)}
          onSuccess={() => showToast({ kind: 'success', message: t('requests.finished') })}
        />
      )}
    </View>
  );
}
