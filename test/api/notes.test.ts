import {randomUUID} from 'node:crypto';
import {createClinic} from '../support/clinic';
import {DEFAULT_TIME, setUpServer} from '../support/jestServer';

const server = setUpServer();
let clinic;
let guide;
let notesPath;
beforeEach(async () => {
  clinic = await createClinic(server);
  guide = await clinic.createDraft();
  notesPath = `/guides/${guide.id}/notes`;
});

const addNote = fields =>
  clinic.api.post(notesPath, {text: 'Called the payer.', ...fields});

test('a note records its author and time', async () => {
  const {user} = clinic.api.session;
  expect(await addNote({})).toMatchObject({
    guideId: guide.id,
    authorId: user.id,
    authorName: user.name,
    createdAt: DEFAULT_TIME,
  });
});

test('notes are paged oldest first', async () => {
  for (const text of ['first', 'second', 'third']) {
    await addNote({text});
  }
  const {items, nextCursor} = await clinic.api.get(notesPath, {limit: 2});
  const lastPage = await clinic.api.get(notesPath, {cursor: nextCursor});
  expect([...items, ...lastPage.items].map(note => note.text)).toEqual([
    'first',
    'second',
    'third',
  ]);
});

test('a note does not raise the guide’s version', async () => {
  await addNote({});
  expect(await clinic.reloadGuide(guide)).toMatchObject({
    version: guide.version,
    noteCount: 1,
  });
});

test('a repeated id creates one note', async () => {
  const id = randomUUID();
  expect(await addNote({id})).toEqual(await addNote({id}));
  expect((await clinic.api.get(notesPath)).items).toHaveLength(1);
});

test('a note holds at most 2,000 characters', async () => {
  expect((await addNote({text: 'ç'.repeat(2000)})).text).toHaveLength(2000);
  await expect(addNote({text: 'ç'.repeat(2001)})).rejects.toMatchObject({
    status: 422,
    code: 'too_long',
  });
});

test('a blank note is refused', async () => {
  await expect(addNote({text: ' \n'})).rejects.toMatchObject({
    code: 'required',
  });
});

test('another organization can neither read nor add notes', async () => {
  const {api} = await createClinic(server);
  await expect(api.get(notesPath)).rejects.toMatchObject({status: 404});
  await expect(api.post(notesPath, {text: 'Hello'})).rejects.toMatchObject({
    status: 404,
  });
});
