import type { Call } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { CommandButton } from '../CommandButton';
import { showToast } from '../../services/showToast';
import { formatCaller } from './callText';

/** The call's next step: Take while it is queued, then Done. */
export function CallActionButton({ call, style }: { call: Call; style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  const isQueued = call.status === 'queued';
  const caller = formatCaller(t, call.tableLabel);
  const label = t(isQueued ? 'common.take' : 'common.done');

  return (
    <CommandButton
      command={isQueued ? 'takeCall' : 'finishCall'}
      input={{ callId: call.id }}
      label={label}
      accessibilityLabel={`${label}: ${caller}`}
      variant={isQueued ? 'primary' : 'secondary'}
      size="compact"
      style={style}
      onSuccess={() =>
        showToast({ kind: 'success', message: t(isQueued ? 'calls.taken' : 'calls.finished', { caller }) })
      }
    />
  );
}
