import { joinList } from '../db/lists';
import type { Db } from '../db/schema';
import { Changes } from './changes';
import { noticeKey } from './identity';
import type { Content } from './readContent';

export interface NoticeValues {
  year: number;
  title: string;
  subjects: string;
}

export async function planNotices(db: Db, content: Content): Promise<Changes<NoticeValues>> {
  const rows = await db
    .selectFrom('notices')
    .innerJoin('boards', 'boards.id', 'notices.board_id')
    .selectAll('notices')
    .select('boards.acronym as board')
    .execute();
  const stored = new Map(rows.map((row) => [noticeKey(row), row]));

  const changes = new Changes<NoticeValues>(content.repeats.notices);
  for (const notice of content.notices) {
    const { year, title, subjects } = notice;
    const existing = stored.get(noticeKey(notice));
    const list = subjects ? joinList(subjects) : (existing?.subjects ?? '');
    changes.save(notice, { year, title, subjects: list }, existing);
  }
  return changes;
}
