import {cpSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {startTestServer} from '../support/server';
import {setUpProcesses} from '../support/serverProcess';

const RELEASES_DIRECTORY = path.join(__dirname, '../fixtures/releases');

const {createDirectory} = setUpProcesses();

// Each release has its data directory, and what its own server answered to a set of GET requests.
test.each(readdirSync(RELEASES_DIRECTORY))(
  'the data of release %s gives the same answers',
  async release => {
    const {time, user, organizationId, photoPath, responses} = JSON.parse(
      readFileSync(
        path.join(RELEASES_DIRECTORY, release, 'responses.json'),
        'utf8',
      ),
    );
    const dataDirectory = createDirectory();
    cpSync(path.join(RELEASES_DIRECTORY, release, 'data'), dataDirectory, {
      recursive: true,
    });
    const server = await startTestServer({
      environment: {DATA_DIR: dataDirectory},
      overrides: {getCurrentTime: () => new Date(time)},
    });

    try {
      const api = (await server.signIn(user)).selectOrganization(
        organizationId,
      );
      for (const {path: requestPath, query, body} of responses) {
        expect(await api.get(requestPath, query)).toMatchObject(body);
      }
      expect(
        (
          await fetch(server.url + photoPath, {
            method: 'HEAD',
            headers: api.headers,
          })
        ).status,
      ).toBe(200);
    } finally {
      await server.stop();
    }
  },
);
