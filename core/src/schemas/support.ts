import * as z from 'zod';

import { LIMITS } from '../limits';
import { clientIdSchema, timeSchema, trimmedText } from './common';

export const boardRequestInputSchema = z.object({
  id: clientIdSchema,
  boardName: trimmedText(LIMITS.boardName),
  note: trimmedText(LIMITS.boardNote).default(''),
});

export const boardRequestSchema = z.object({
  id: z.string(),
  boardName: z.string(),
  note: z.string(),
  status: z.enum(['sent', 'under_review', 'added', 'declined']),
  createdAt: timeSchema,
});

export const messageCategorySchema = z.enum(['talk', 'support']);

export const messageInputSchema = z.object({
  id: clientIdSchema,
  category: messageCategorySchema,
  body: trimmedText(LIMITS.message),
});

export const messageSchema = z.object({
  id: z.string(),
  category: messageCategorySchema,
  body: z.string(),
  reply: z.string().nullable(),
  status: z.enum(['open', 'answered', 'closed']),
  createdAt: timeSchema,
});

export type BoardRequestInput = z.infer<typeof boardRequestInputSchema>;
export type BoardRequest = z.infer<typeof boardRequestSchema>;
export type MessageCategory = z.infer<typeof messageCategorySchema>;
export type MessageInput = z.infer<typeof messageInputSchema>;
export type Message = z.infer<typeof messageSchema>;
