import { noticeSchema } from '@exams/core';

import type { Routes } from '../http/routes';
import { listNotices } from './notices';

export const noticeRoutes: Routes = async (app, { db }) => {
  app.get('/notices', { schema: { response: { 200: noticeSchema.array() } } }, () =>
    listNotices(db),
  );
};
