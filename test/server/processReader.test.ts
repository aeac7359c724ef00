import {createProcessReader} from '../../server/src/extraction/processReader';

let reader;
const startReader = (options = {}) => {
  reader = createProcessReader({
    modulePath: require.resolve('../support/fakeReaderProcess'),
    execArgv: [],
    ...options,
  });
};
afterEach(() => {
  jest.useRealTimers();
  return reader.close();
});

test('concurrent reads each get their own result', async () => {
  startReader();
  expect(
    await Promise.all([reader.readPhoto('a'), reader.readPhoto('b')]),
  ).toMatchObject([{photoPath: 'a'}, {photoPath: 'b'}]);
});

test('a crash fails only the photo that caused it', async () => {
  startReader();
  const [crashed, queued] = [reader.readPhoto('crash'), reader.readPhoto('a')];
  await expect(crashed).rejects.toThrow('exited with 1');
  expect(await queued).toMatchObject({photoPath: 'a'});
});

test('a timeout fails only the photo that exceeded it', async () => {
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
  startReader();
  const [hung, queued] = [reader.readPhoto('hang'), reader.readPhoto('a')];
  await new Promise(setImmediate);
  jest.advanceTimersByTime(30_000);
  await expect(hung).rejects.toThrow('SIGKILL');
  expect(await queued).toMatchObject({photoPath: 'a'});
});

test('a full queue refuses another photo', async () => {
  startReader({maxPendingCount: 2});
  const accepted = [reader.readPhoto('a'), reader.readPhoto('b')];
  await expect(reader.readPhoto('c')).rejects.toThrow('reader_busy');
  await Promise.all(accepted);
});

test('a photo whose client has disconnected is skipped', async () => {
  startReader();
  await expect(
    reader.readPhoto('a', AbortSignal.abort()),
  ).rejects.toMatchObject({name: 'AbortError'});
});

test('closing ends the child process', async () => {
  startReader();
  const {processId} = await reader.readPhoto('a');
  await reader.close();
  expect(() => process.kill(processId, 0)).toThrow('ESRCH');
});
