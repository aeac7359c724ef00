import {readFileSync} from 'node:fs';
import path from 'node:path';
import {createClinic} from '../support/clinic';
import {setUpServer} from '../support/jestServer';
import {createBlankImage, uploadPhoto} from '../support/photos';

const server = setUpServer();

let clinic;
beforeAll(async () => {
  clinic = await createClinic(server);
});

const extractPhoto = async jpeg => {
  const {id} = await uploadPhoto(server, clinic.api, jpeg);
  return clinic.api.post(`/attachments/${id}/extract`);
};
const extractFile = relativePath =>
  extractPhoto(readFileSync(path.join(__dirname, relativePath)));

test('an SP/SADT guide yields what was performed, not what was requested', async () => {
  const {fields} = await extractFile('../../dev/sampleGuide.jpg');
  expect(fields).toMatchObject({
    number: '20260914',
    agreementId: clinic.agreement.id,
    doctorId: clinic.doctor.id,
    patientName: 'Mariana Araújo Teixeira',
    patientCard: '7731502946118254',
    serviceDate: '2026-09-14',
    items: [
      {procedureCode: '40101010', quantity: 2, unitPrice: '48.50'},
      {procedureCode: '40901106', quantity: 1, unitPrice: '265.00'},
    ],
  });
});

test('a blank photo fails', async () => {
  const {status} = await extractPhoto(
    await createBlankImage().jpeg().toBuffer(),
  );
  expect(status).toBe('failed');
});
