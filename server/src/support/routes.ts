import {
  boardRequestInputSchema,
  boardRequestSchema,
  messageInputSchema,
  messageSchema,
} from '@exams/core';

import { createdOrRepeated, type Routes } from '../http/routes';
import { listBoardRequests, requestBoard } from './boardRequests';
import { listMessages, sendMessage } from './messages';

export const supportRoutes: Routes = async (app, { db }) => {
  app.get(
    '/board-requests',
    { schema: { response: { 200: boardRequestSchema.array() } } },
    ({ caller }) => listBoardRequests(db, caller),
  );

  app.post(
    '/board-requests',
    { schema: { body: boardRequestInputSchema, response: createdOrRepeated(boardRequestSchema) } },
    async ({ caller, body }, reply) => {
      const { stored, isNew } = await requestBoard(db, caller, body);
      return reply.code(isNew ? 201 : 200).send(stored);
    },
  );

  app.get('/messages', { schema: { response: { 200: messageSchema.array() } } }, ({ caller }) =>
    listMessages(db, caller),
  );

  app.post(
    '/messages',
    { schema: { body: messageInputSchema, response: createdOrRepeated(messageSchema) } },
    async ({ caller, body }, reply) => {
      const { stored, isNew } = await sendMessage(db, caller, body);
      return reply.code(isNew ? 201 : 200).send(stored);
    },
  );
};
