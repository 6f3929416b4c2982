import { formatAccessCode, type VisitPass } from '@kezek/domain';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CommandButton } from '../../common/CommandButton';
import { ConversationCard } from '../../common/conversation/ConversationCard';
import { QueryContent } from '../../common/QueryContent';
import { Screen } from '../../common/Screen';
import { useReplaceScreen } from '../../common/useReplaceScreen';
import { ActionSheet } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ForbiddenIcon, LoginIcon, MoreIcon, ScanIcon } from '../../components/icons';
import { useMarkReadWhileFocused } from '../../data/useUnreadNotifications';
import { PassDecisionButtons } from './PassDecisionButtons';
import { RecordExitButton } from './RecordExitButton';
import { RefusePassSheet } from './RefusePassSheet';
import { usePassCheck } from './usePassCheck';
import { VerdictBanner } from './VerdictBanner';
import { VisitorCard } from './VisitorCard';

/** `code` is normalized. */
export function PassCheckScreen({ route }: StaticScreenProps<{ code: string }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const replaceScreen = useReplaceScreen();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [refusedPass, setRefusedPass] = useState<VisitPass | null>(null);
  const { matchingPasses, verdictQuery } = usePassCheck(route.params.code);
  const pass = matchingPasses.data?.[0];
  const verdict = verdictQuery.data;
  useMarkReadWhileFocused(({ refId, type }) => refId === pass?.id && type !== 'passes.messageReceived');

  function renderFooter(): ReactNode {
    if (pass && verdict === 'awaiting_approval') {
      return <PassDecisionButtons pass={pass} onRefusePress={setRefusedPass} />;
    }
    if (pass && verdict === 'valid' && !pass.isInside) {
      return (
        <CommandButton
          command="recordPassEntry"
          input={{ passId: pass.id }}
          label={t('passes.recordEntry')}
          icon={LoginIcon}
        />
      );
    }
    return (
      <>
        {pass?.isInside && <RecordExitButton pass={pass} />}
        <Button
          label={t('passes.scanNext')}
          icon={ScanIcon}
          isLoading={verdictQuery.isLoading}
          onPress={() => replaceScreen('PassScanner', undefined)}
        />
      </>
    );
  }

  return (
    <Screen
      title={t('passes.checkTitle')}
      subtitle={t('passes.code', { code: formatAccessCode(route.params.code) })}
      actions={
        pass &&
        (verdict === 'valid' || verdict === 'not_yet_valid') && (
          <IconButton icon={MoreIcon} label={t('common.moreActions')} onPress={() => setIsMenuOpen(true)} />
        )
      }
      footer={renderFooter()}
    >
      <QueryContent query={matchingPasses}>
        {() => (
          <>
            <VerdictBanner verdictQuery={verdictQuery} pass={pass} />
            {pass && <VisitorCard pass={pass} />}
            {pass && (
              <ConversationCard
                threadType="visit"
                threadId={pass.id}
                onPress={() => navigation.navigate('VisitConversation', { passId: pass.id })}
              />
            )}
          </>
        )}
      </QueryContent>
      {isMenuOpen && pass && (
        <ActionSheet
          title={pass.visitorName}
          actions={[
            {
              icon: ForbiddenIcon,
              label: t('passes.revoke'),
              isDestructive: true,
              onPress: () => setRefusedPass(pass),
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {refusedPass && <RefusePassSheet pass={refusedPass} onClose={() => setRefusedPass(null)} />}
    </Screen>
  );
}
