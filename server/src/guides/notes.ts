import {v7 as createUuid} from 'uuid';
import type {Page, PageQuery} from '../../../domain/api/common';
import type {Note, NoteInput} from '../../../domain/api/notes';
import type {Connection} from '../database/connection';
import {createPage, decodeCursor} from '../database/pagination';
import {getRecord} from '../database/records';
import {isRepeatedCreate} from '../ledger/changeGuide';
import type {Scope} from '../scope';

type NoteRow = Omit<Note, 'id'> & {id: number; uuid: string};

const SELECT_NOTES = `
  SELECT n.id, n.uuid, g.uuid AS guideId, author.subject AS authorId, author.name AS authorName,
    n.text, n.createdAt
  FROM notes n
  JOIN guides g ON g.id = n.guideId
  JOIN users author ON author.id = n.authorId`;

const toNote = ({uuid, ...row}: NoteRow): Note => ({...row, id: uuid});

/** Lists a guide's notes, oldest first. */
export const listNotes = (
  db: Connection,
  scope: Scope,
  guideUuid: string,
  {limit, cursor}: PageQuery,
): Page<Note> => {
  const rows = db.getRows<NoteRow>(
    `${SELECT_NOTES} WHERE n.guideId = @guideId AND n.id > @lastId ORDER BY n.id LIMIT @limit + 1`,
    {
      guideId: getRecord(db, scope, 'guides', guideUuid).id,
      lastId: decodeCursor(cursor)?.id ?? 0,
      limit,
    },
  );
  return createPage(rows, limit, toNote);
};

/** Adds a note. It does not change the guide's version. */
export const addNote = (
  db: Connection,
  scope: Scope,
  guideUuid: string,
  {id: uuid = createUuid(), text}: NoteInput,
): Note => {
  const guideId = getRecord(db, scope, 'guides', guideUuid).id;
  if (!isRepeatedCreate(db, scope, 'notes', uuid, guideId)) {
    db.insertRow(
      `INSERT INTO notes (uuid, orgId, guideId, authorId, text, createdAt)
       VALUES (@uuid, @orgId, @guideId, @userId, @text, @now)`,
      {...scope, uuid, guideId, text},
    );
  }
  return toNote(
    db.getRow<NoteRow>(
      `${SELECT_NOTES} WHERE n.orgId = @orgId AND n.uuid = @uuid`,
      {orgId: scope.orgId, uuid},
    ),
  );
};
