import { MAX_TEXT_LENGTH } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, TextInput, View } from 'react-native';
import { useFieldStyles } from '../../components/Field';
import { IconButton } from '../../components/IconButton';
import { GalleryAddIcon, SendIcon } from '../../components/icons';
import { MAX_FONT_SCALE, Text } from '../../components/Text';
import { useIsOnline } from '../../data/connectivity/ConnectivityProvider';
import { useDraft, useUpdateDraft } from '../../data/drafts/useDraft';
import { createStylesHook, GAP, MIN_TOUCH_SIZE, useTheme } from '../../theme/theme';
import { PhotoField } from '../photos/PhotoField';
import { useIsPickingPhotos } from '../photos/usePhotoPicker';
import { MESSAGE_DRAFT, type MessageContent, type MessageDraft } from './messageDrafts';

const EMPTY_DRAFT: MessageDraft = { text: '', photoIds: [], isPhotoFieldOpen: false };

interface MessageComposerProps {
  threadKey: string;
  onSend: (content: MessageContent) => void;
}

export function MessageComposer({ threadKey, onSend }: MessageComposerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const isOnline = useIsOnline();
  const isPickingPhotos = useIsPickingPhotos();
  const updateDraft = useUpdateDraft(MESSAGE_DRAFT);
  const { text, photoIds, isPhotoFieldOpen } = useDraft(MESSAGE_DRAFT, threadKey) ?? EMPTY_DRAFT;
  const isTooLong = text.trim().length > MAX_TEXT_LENGTH;
  const isEmpty = text.trim() === '' && photoIds.length === 0;

  function changeDraft(getChanges: (draft: MessageDraft) => Partial<MessageDraft>): void {
    void updateDraft(threadKey, (draft = EMPTY_DRAFT) => ({ ...draft, ...getChanges(draft) }));
  }

  function handleSendPress(): void {
    // Reads the stored draft, which a second tap in the same frame finds already removed.
    void updateDraft(threadKey, (draft) => {
      if (draft) onSend({ text: draft.text.trim(), photoIds: draft.photoIds });
      return undefined;
    });
  }

  return (
    <>
      {(isTooLong || !isOnline) && (
        <Text role="alert" variant="label" tone={isTooLong ? 'danger' : 'neutral'} isCentered>
          {isTooLong ? t('validation.tooLong', { maximum: MAX_TEXT_LENGTH }) : t('conversations.offlineHint')}
        </Text>
      )}
      <View style={styles.composer}>
        {(isPhotoFieldOpen || photoIds.length > 0) && (
          <ScrollView keyboardShouldPersistTaps="handled" style={styles.photos}>
            <PhotoField
              photoIds={photoIds}
              draftKey={threadKey}
              onChange={(update) => changeDraft((draft) => ({ photoIds: update(draft.photoIds) }))}
            />
          </ScrollView>
        )}
        <View style={styles.inputRow}>
          <IconButton
            icon={GalleryAddIcon}
            label={t('conversations.attachPhoto')}
            variant={isPhotoFieldOpen ? 'accent' : 'secondary'}
            onPress={() => changeDraft(() => ({ isPhotoFieldOpen: !isPhotoFieldOpen }))}
          />
          <TextInput
            multiline
            aria-label={t('conversations.message')}
            placeholder={t('conversations.message')}
            placeholderTextColor={colors.textSecondary}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            value={text}
            onChangeText={(value) => changeDraft(() => ({ text: value }))}
            style={[fieldStyles.input, styles.input]}
          />
          <IconButton
            icon={SendIcon}
            label={t('common.send')}
            variant="primary"
            isDisabled={isEmpty || isTooLong || isPickingPhotos || !isOnline}
            onPress={handleSendPress}
          />
        </View>
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  composer: { padding: 6, borderRadius: 28, backgroundColor: colors.surface },
  photos: { flexGrow: 0, maxHeight: 160, margin: GAP },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: GAP },
  input: { minHeight: MIN_TOUCH_SIZE, maxHeight: 124 },
}));
