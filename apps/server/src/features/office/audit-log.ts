import type { AuditEntry, AuditSubject } from '@carpool/contract/office/schemas';
import { id as idSchema, type List } from '@carpool/contract/shapes';
import { sql } from 'kysely';
import { pageByAge, type Paging } from '../../db/by-age';
import type { Db } from '../../db/database';
import { personAt } from './columns';

/** Every id that an entry mentions: its subject, then others such as a merge's duplicate. */
const idsIn = ({ subjectId, details }: { subjectId: string | null; details: object }): string[] =>
  [subjectId, ...(Object.values(details) as unknown[])].flatMap(
    (value) => idSchema.safeParse(value).data ?? [],
  );

/** A report or a request stands for the people and the place that it is about. */
async function subjectsOf(
  db: Db,
  ids: string[],
): Promise<(AuditSubject & { mentionedAs: string })[]> {
  const mentioned = sql`any(${ids}::uuid[])`;
  const { rows } = await sql<AuditSubject & { mentionedAs: string }>`
    with mentions (mentioned_as, id) as (
      select id, id from unnest(${ids}::uuid[]) as id
      union all select id, reported_id from reports where id = ${mentioned}
      union all select id, unnest(array[user_id, place_id]) from place_claims where id = ${mentioned}
    )
    select distinct mentioned_as, id, kind, name from mentions, lateral (
      select 'user' as kind, coalesce(display_name, phone) as name from users where id = mentions.id
      union all select 'place', name from places where id = mentions.id
      union all select 'zone', name from speed_zones where id = mentions.id
      union all select 'message', subject from contact_messages where id = mentions.id
    ) as subject
    order by kind desc`.execute(db);
  return rows;
}

export async function listAuditEntries(
  db: Db,
  query: Paging & { action?: string; subjectId?: string },
): Promise<List<AuditEntry>> {
  const { action, subjectId } = query;
  const entries = db
    .selectFrom('auditEntries')
    .selectAll()
    .select(personAt('auditEntries.adminId').as('admin'))
    .where((eb) => eb.and({ action, subjectId }));
  const page = await pageByAge(entries, 'newest', query);
  const subjects = await subjectsOf(db, page.items.flatMap(idsIn));
  return {
    ...page,
    items: page.items.map((entry) => ({
      ...entry,
      subjects: idsIn(entry).flatMap((id) =>
        subjects.filter(({ mentionedAs }) => mentionedAs === id),
      ),
    })),
  };
}
