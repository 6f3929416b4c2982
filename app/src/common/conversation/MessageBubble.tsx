import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { createStylesHook, useTheme } from '../../theme/theme';
import { ContactText } from '../ContactText';
import { PhotoStrip } from '../photos/PhotoStrip';

const SINGLE_PHOTO_SIZE = 196;
const TILED_PHOTO_SIZE = 94;

interface MessageBubbleProps {
  sender: 'self' | 'colleague' | 'client';
  /** Absent where the previous bubble has the same author. */
  authorName?: string;
  text: string;
  photoIds: string[];
  /** The time, or the sending state. */
  caption: string;
}

/** The client writes on the left, and the staff on the right. */
export function MessageBubble({ sender, authorName, text, photoIds, caption }: MessageBubbleProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const isOwn = sender === 'self';

  return (
    <View style={[styles.bubble, sender !== 'client' && styles.staff, styles[sender]]}>
      {authorName !== undefined && (
        <Text variant="label" tone={sender === 'client' ? 'info' : 'accent'}>
          {authorName}
        </Text>
      )}
      {photoIds.length > 0 && (
        <View style={styles.photos}>
          <PhotoStrip photoIds={photoIds} size={photoIds.length === 1 ? SINGLE_PHOTO_SIZE : TILED_PHOTO_SIZE} />
        </View>
      )}
      {text !== '' && <ContactText text={text} color={isOwn ? colors.onPrimary : undefined} />}
      <Text variant="small" tone="neutral" isTabular style={[styles.caption, isOwn && styles.ownCaption]}>
        {caption}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bubble: { maxWidth: '86%', gap: 2, paddingHorizontal: 14, paddingVertical: 9, borderRadius: 20 },
  client: { alignSelf: 'flex-start', borderBottomLeftRadius: 6, backgroundColor: colors.surface },
  staff: { alignSelf: 'flex-end', borderBottomRightRadius: 6 },
  colleague: { backgroundColor: colors.surface },
  self: { backgroundColor: colors.primary },
  photos: { paddingVertical: 4 },
  caption: { alignSelf: 'flex-end' },
  ownCaption: { color: colors.onPrimary },
}));
