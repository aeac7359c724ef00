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

test.each([
  ['a turned and shadowed comb form', 'turnedCombForm.jpg'],
  ['a plain English form', 'englishForm.jpg'],
])('%s is read', async (_name, fileName) => {
  const {fields} = await extractFile(`../fixtures/photos/${fileName}`);
  expect(fields).toMatchObject({
    number: '5508127',
    agreementId: clinic.agreement.id,
    doctorId: clinic.doctor.id,
    patientName: 'João Pereira Mourão',
    patientCard: '004118273650912',
    serviceDate: '2026-03-17',
    items: [{procedureCode: '10101012', quantity: 1, unitPrice: '181.50'}],
  });
});

test('a shop receipt is not taken for a guide', async () => {
  const {status} = await extractFile('../fixtures/photos/receipt.jpg');
  expect(status).toBe('failed');
});

test('a blank photo fails', async () => {
  const {status} = await extractPhoto(
    await createBlankImage().jpeg().toBuffer(),
  );
  expect(status).toBe('failed');
});
