import { getRunId, listUnansweredItems, type Checklist, type CommandError } from '@kezek/domain';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { useIsPickingPhotos } from '../../../common/photos/usePhotoPicker';
import { Screen, useContentPadding } from '../../../common/Screen';
import { Button } from '../../../components/Button';
import { SendIcon } from '../../../components/icons';
import { layoutStyles } from '../../../components/layoutStyles';
import { Notice } from '../../../components/Notice';
import { useIsKeyboardVisible } from '../../../components/useIsKeyboardVisible';
import { useIsOnline } from '../../../data/connectivity/ConnectivityProvider';
import { formatError } from '../../../i18n/formatError';
import { useServices } from '../../../services/Services';
import { showToast } from '../../../services/showToast';
import { RUN_APPEARANCES } from '../runAppearances';
import { DeleteDraftButton } from './DeleteDraftButton';
import { ItemCard } from './ItemCard';
import { RunProgress } from './RunProgress';
import type { OnSiteRestriction } from './useOnSiteRestriction';
import { useRunDraft } from './useRunDraft';

export interface RunFormProps {
  checklist: Checklist;
  date: string;
  subtitle: string;
  /** Set for an on-site-only checklist, with the notice that explains it. */
  restriction?: OnSiteRestriction & { notice: ReactNode };
}

export function RunForm({ checklist, date, subtitle, restriction }: RunFormProps): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const isOnline = useIsOnline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isPickingPhotos = useIsPickingPhotos();
  const contentPadding = useContentPadding();
  const { draft, updateAnswer, queueSend } = useRunDraft(checklist, date);
  const [isValidated, setIsValidated] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetsByItemIdRef = useRef(new Map<string, number>());
  const send = useMutation({
    mutationFn: async () => queueSend(restriction ? await restriction.getSendPosition() : null),
    onError: (error: CommandError) => showToast({ kind: 'error', message: formatError(t, error) }),
  });

  const answers = draft?.answers ?? {};
  const unansweredItems = listUnansweredItems(checklist.items, answers);
  const [firstUnansweredItem] = unansweredItems;
  const isQueued = Boolean(draft?.queuedSend);

  function handleSendPress(): void {
    Keyboard.dismiss();
    if (!firstUnansweredItem) return send.mutate();

    device.playHaptic('error');
    setIsValidated(true);
    scrollViewRef.current?.scrollTo({ y: offsetsByItemIdRef.current.get(firstUnansweredItem.id) });
  }

  function renderSendNotice(): ReactNode {
    if (isQueued && !isOnline) return <Notice {...RUN_APPEARANCES.queued} title={t('checklists.fill.queuedText')} />;
    if (isValidated && firstUnansweredItem) {
      return <Notice tone="danger" title={t('checklists.fill.unansweredCount', { count: unansweredItems.length })} />;
    }
    return (
      draft?.refusal && <Notice tone="danger" title={t('checklists.notSent')} text={formatError(t, draft.refusal)} />
    );
  }

  const queuedReason = isOnline ? undefined : t('checklists.queued');
  const footer = (
    <>
      {!isKeyboardVisible && renderSendNotice()}
      <Button
        label={t('common.send')}
        icon={SendIcon}
        isLoading={send.isPending || isPickingPhotos || (isQueued && isOnline)}
        disabledReason={isQueued ? queuedReason : restriction?.sendDisabledReason}
        onPress={handleSendPress}
      />
    </>
  );

  return (
    <Screen
      title={checklist.title}
      subtitle={subtitle}
      actions={draft && <DeleteDraftButton draft={draft} />}
      toolbar={
        <RunProgress
          checklist={checklist}
          date={date}
          answeredCount={checklist.items.length - unansweredItems.length}
        />
      }
      footer={footer}
    >
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layoutStyles.stack, contentPadding]}
      >
        {!isQueued && restriction?.notice}
        {checklist.items.map((item, index) => (
          <View
            key={item.id}
            onLayout={({ nativeEvent }) => offsetsByItemIdRef.current.set(item.id, nativeEvent.layout.y)}
          >
            <ItemCard
              runId={getRunId(checklist.id, date)}
              item={item}
              index={index}
              answer={answers[item.id]}
              isDisabled={isQueued || send.isPending || restriction?.outsideDistance !== undefined}
              isValidated={isValidated}
              onChange={updateAnswer}
            />
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}
