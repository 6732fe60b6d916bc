import {
  idSchema,
  numberParam,
  pageOf,
  pageQuerySchema,
  questionSchema,
  seqSchema,
} from '@exams/core';
import * as z from 'zod';

import { writeAs } from '../accounts/sessions';
import { NO_CONTENT, type Routes } from '../http/routes';
import { notFound } from '../refusal';
import { listedQuestions, LISTS, questionPage, removeFromList } from './lists';
import { setStar } from './stars';

const paramsSchema = z.object({ questionId: idSchema });
const seqQuerySchema = z.object({ seq: numberParam(seqSchema).optional() });

export const listRoutes: Routes = async (app, { db, currentBank }) => {
  async function storedIdOf(questionId: string): Promise<number> {
    const question = (await currentBank()).find(questionId);
    if (!question) throw notFound('question');
    return question.id;
  }

  for (const list of LISTS) {
    app.get(
      `/${list}`,
      { schema: { querystring: pageQuerySchema, response: { 200: pageOf(questionSchema) } } },
      async ({ caller, query }) => {
        const questions = await listedQuestions(db, await currentBank(), caller, list);
        return questionPage(db, caller, questions, query.page);
      },
    );
  }

  app.route({
    method: ['PUT', 'DELETE'],
    url: '/favorites/:questionId',
    schema: { params: paramsSchema, querystring: seqQuerySchema, response: NO_CONTENT },
    async handler({ caller, method, params, query }, reply) {
      const questionId = await storedIdOf(params.questionId);
      await setStar(db, caller, { questionId, starred: method === 'PUT', seq: query.seq });
      return reply.code(204).send();
    },
  });

  app.delete(
    '/mistakes/:questionId',
    { schema: { params: paramsSchema, response: NO_CONTENT } },
    async ({ caller, params }, reply) => {
      const id = await storedIdOf(params.questionId);
      await writeAs(db, caller, (transaction) =>
        removeFromList(transaction, caller, 'mistakes', id),
      );
      return reply.code(204).send();
    },
  );
};
