import {
  ALL_QUESTIONS,
  filterSchema,
  HOME_TIME_ZONE,
  reportSchema,
  summarySchema,
} from '@exams/core';
import * as z from 'zod';

import { applyFilter } from '../bank/filters';
import type { Routes } from '../http/routes';
import { isTimeZone } from '../time';
import { readReport, readSummary } from './reports';

function parseJson(text: string, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('Must be a filter, as JSON');
    return z.NEVER;
  }
}

const filterQuerySchema = z.object({
  filter: z
    .string()
    .describe('A filter, as JSON')
    .transform(parseJson)
    .pipe(filterSchema)
    .optional(),
});

const reportQuerySchema = filterQuerySchema.extend({
  timeZone: z.string().refine(isTimeZone, 'Must be an IANA time zone').default(HOME_TIME_ZONE),
  area: z.string().optional(),
});

export const reportRoutes: Routes = async (app, { db, currentBank }) => {
  app.get(
    '/summary',
    { schema: { querystring: filterQuerySchema, response: { 200: summarySchema } } },
    async ({ caller, query: { filter = ALL_QUESTIONS } }) => {
      const bank = await currentBank();
      const { questions } = await applyFilter(db, bank, caller, filter);
      return readSummary(db, bank, caller, questions);
    },
  );

  app.get(
    '/reports',
    { schema: { querystring: reportQuerySchema, response: { 200: reportSchema } } },
    async ({ caller, query: { filter = ALL_QUESTIONS, timeZone, area } }) => {
      const bank = await currentBank();
      const { questions } = await applyFilter(db, bank, caller, filter);
      return readReport(db, caller, questions, { timeZone, area: area && bank.areaNamed(area) });
    },
  );
};
