import {z} from 'zod';
import {createTextSchema, idSchema} from './common';

export const MAX_NOTE_LENGTH = 2000;

export const noteSchema = z.object({
  id: idSchema.optional(),
  text: createTextSchema(MAX_NOTE_LENGTH),
});

export type NoteInput = z.output<typeof noteSchema>;

export interface Note {
  id: string;
  guideId: string;
  /** Null after the author's account is deleted. */
  authorId: string | null;
  authorName: string;
  text: string;
  createdAt: string;
}
