import { threadReferenceSchema } from '@kezek/domain';
import { z } from 'zod';
import type { DraftKind } from '../../data/drafts/DraftStore';

const messageContentSchema = z.object({ text: z.string(), photoIds: z.array(z.string()) });
const messageDraftSchema = messageContentSchema.extend({ isPhotoFieldOpen: z.boolean() });
const outgoingMessageSchema = messageContentSchema.extend({
  ...threadReferenceSchema.shape,
  localId: z.string(),
  at: z.number(),
});

export type MessageContent = z.infer<typeof messageContentSchema>;
export type MessageDraft = z.infer<typeof messageDraftSchema>;
export type OutgoingMessage = z.infer<typeof outgoingMessageSchema>;

/** What is in a conversation's composer, by `getThreadKey`. */
export const MESSAGE_DRAFT: DraftKind<MessageDraft> = { name: 'message', schema: messageDraftSchema };

/** A message from the press of Send until the server has it, by `localId`. */
export const OUTGOING_MESSAGE: DraftKind<OutgoingMessage> = { name: 'outgoingMessage', schema: outgoingMessageSchema };
