import {createClinic, DEFAULT_ITEMS} from './clinic';
import {OCTOBER} from './jestServer';
import {inviteUser, joinClinic} from './members';
import {createBlankImage, uploadPhoto} from './photos';
import {runStatement} from './statements';

/** Creates an organization with one record of every kind, and returns their ids. */
export const createPopulatedClinic = async server => {
  const clinic = await createClinic(server);
  const {api} = clinic;
  const createRejectedGuide = async () =>
    clinic.addRejection(await clinic.createSubmittedGuide(), '10.00');
  const createDisputedGuide = async () =>
    clinic.fileDispute(await createRejectedGuide(), '10.00');

  const photo = await uploadPhoto(
    server,
    api,
    await createBlankImage().jpeg().toBuffer(),
  );
  const batch = await runStatement(clinic, 'Guide,Paid\n77,1.00');
  const appliedBatch = await runStatement(clinic, 'Guide,Paid\n78,1.00');
  await api.post(`/imports/${appliedBatch.id}/apply`);
  const ids = {
    organization: clinic.organization.id,
    agreement: clinic.agreement.id,
    doctor: clinic.doctor.id,
    company: (await api.post('/companies', {name: 'Horizonte'})).id,
    unusedAgreement: (
      await api.post('/agreements', {payerName: 'Sanare', paymentTermDays: 30})
    ).id,
    unusedDoctor: (
      await api.post('/doctors', {name: 'Marcos', registryNumber: '2'})
    ).id,
    member: (await joinClinic(server, clinic)).session.user.id,
    invite: (await inviteUser(server, clinic)).invite.id,
    draft: (await clinic.createDraft()).id,
    guide: (await clinic.createSubmittedGuide()).id,
    payment: (
      await clinic.recordPayment(await clinic.createSubmittedGuide(), '10.00')
    ).payments[0].id,
    rejection: (await createRejectedGuide()).rejections[0].id,
    dispute: (await createDisputedGuide()).rejections[0].disputes[0].id,
    lostDispute: (
      await clinic.closeDispute(await createDisputedGuide(), 'lost')
    ).rejections[0].disputes[0].id,
    attachment: photo.id,
    mediaKey: photo.mediaKey,
    batch: batch.id,
    appliedBatch: appliedBatch.id,
    line: (await api.get(`/imports/${batch.id}/lines`)).items[0].id,
  };
  return {api, ids};
};

const buildFilter = ids => ({
  agreementId: ids.agreement,
  doctorId: ids.doctor,
  companyId: ids.company,
});
const buildListRequest = ids => ({query: buildFilter(ids)});
const buildReportRequest = ids => ({
  query: {...OCTOBER, agreementId: ids.agreement, companyId: ids.company},
});
const buildSuggestionRequest = ids => ({
  query: {q: 'con', agreementId: ids.agreement},
});
const buildBatchRequest = ids => ({id: ids.batch});
const buildEmptyRequest = () => ({});
const buildGuideBody = ids => ({
  ...buildFilter(ids),
  attachmentId: ids.attachment,
  number: '9',
  patientName: 'Ana',
  serviceDate: '2026-10-01',
  items: DEFAULT_ITEMS,
});

export const PUBLIC_ROUTES = [
  'GET /health',
  'POST /auth/google',
  'POST /auth/refresh',
];

// Each route below maps the ids of createPopulatedClinic to a request: `{id, query, body}`, where
// `id` fills the path parameter. A request that uses any id must be valid.

/** The routes that need a session but no X-Organization-Id. */
export const ACCOUNT_ROUTES = {
  'POST /auth/sign-out': buildEmptyRequest,
  'GET /organizations': buildEmptyRequest,
  'POST /organizations': ids => ({
    body: {id: ids.organization, name: 'Aurora'},
  }),
  'DELETE /organizations/:id': ids => ({
    id: ids.organization,
    query: {confirmName: 'Clínica Aurora'},
  }),
  'POST /organizations/:id/owners': ids => ({
    id: ids.organization,
    body: {userId: ids.member},
  }),
  'POST /invites/accept': buildEmptyRequest,
  'GET /me/solely-owned-organizations': buildEmptyRequest,
  'DELETE /me': buildEmptyRequest,
};

export const MEMBER_ROUTES = {
  'GET /organization': buildEmptyRequest,
  'PATCH /organization': buildEmptyRequest,
  'POST /organization/leave': buildEmptyRequest,
  'GET /members': buildEmptyRequest,
  'PATCH /members/:id': ids => ({id: ids.member, body: {role: 'owner'}}),
  'DELETE /members/:id': ids => ({id: ids.member}),
  'GET /invites': buildEmptyRequest,
  'POST /invites': buildEmptyRequest,
  'DELETE /invites/:id': ids => ({id: ids.invite}),

  'GET /companies': buildEmptyRequest,
  'POST /companies': buildEmptyRequest,
  'PATCH /companies/:id': ids => ({id: ids.company}),
  'DELETE /companies/:id': ids => ({id: ids.company}),
  'GET /doctors': buildEmptyRequest,
  'POST /doctors': ids => ({
    body: {name: 'Inês', registryNumber: '3', companyId: ids.company},
  }),
  'PATCH /doctors/:id': ids => ({
    id: ids.doctor,
    body: {companyId: ids.company},
  }),
  'DELETE /doctors/:id': ids => ({id: ids.unusedDoctor}),
  'GET /agreements': buildEmptyRequest,
  'POST /agreements': buildEmptyRequest,
  'PATCH /agreements/:id': ids => ({id: ids.agreement}),
  'DELETE /agreements/:id': ids => ({id: ids.unusedAgreement}),

  'GET /guides': buildListRequest,
  'POST /guides': ids => ({body: buildGuideBody(ids)}),
  'GET /guides/:id': ids => ({id: ids.guide}),
  'PUT /guides/:id': ids => ({
    id: ids.draft,
    body: {...buildGuideBody(ids), version: 1},
  }),
  'DELETE /guides/:id': ids => ({id: ids.draft, query: {version: 1}}),
  'POST /guides/submit': ids => ({
    body: {guides: [{id: ids.draft, version: 1}]},
  }),
  'POST /guides/:id/submit': ids => ({id: ids.draft, body: {version: 1}}),
  'POST /guides/:id/unsubmit': ids => ({id: ids.guide, body: {version: 2}}),
  'GET /guides/:id/notes': ids => ({id: ids.guide}),
  'POST /guides/:id/notes': ids => ({
    id: ids.guide,
    body: {text: 'Called the payer.'},
  }),
  'GET /patients': buildSuggestionRequest,
  'GET /procedures': buildSuggestionRequest,

  'GET /payments': buildListRequest,
  'POST /guides/:id/payments': ids => ({
    id: ids.guide,
    body: {version: 2, amount: '1.00'},
  }),
  'POST /payments/:id/void': ids => ({
    id: ids.payment,
    body: {version: 3, reason: 'Typo'},
  }),
  'GET /rejections': buildListRequest,
  'POST /guides/:id/rejections': ids => ({
    id: ids.guide,
    body: {version: 2, amount: '1.00', reasonText: 'Late'},
  }),
  'POST /rejections/:id/void': ids => ({
    id: ids.rejection,
    body: {version: 3, reason: 'Typo'},
  }),
  'POST /rejections/:id/accept': ids => ({
    id: ids.rejection,
    body: {version: 3},
  }),
  'POST /rejections/:id/disputes': ids => ({
    id: ids.rejection,
    body: {version: 3, argument: 'On time', claimedAmount: '1.00'},
  }),
  'POST /disputes/:id/close': ids => ({
    id: ids.dispute,
    body: {version: 4, status: 'won'},
  }),
  'POST /disputes/:id/withdraw': ids => ({id: ids.dispute, body: {version: 4}}),
  'POST /disputes/:id/reopen': ids => ({
    id: ids.lostDispute,
    body: {version: 5},
  }),

  'GET /imports': buildReportRequest,
  'POST /imports': ids => ({
    body: {
      agreementId: ids.agreement,
      fileName: 'a.csv',
      contentBase64: btoa('Guide,Paid\n79,1.00'),
    },
  }),
  'GET /imports/:id': buildBatchRequest,
  'GET /imports/:id/lines': buildBatchRequest,
  'GET /imports/:id/groups': buildBatchRequest,
  'GET /imports/:id/skipped-rows': buildBatchRequest,
  'GET /imports/:id/omitted-guides': buildBatchRequest,
  'GET /imports/:id/reading': buildBatchRequest,
  'POST /imports/:id/run': ids => ({
    id: ids.batch,
    body: {columnMap: {guideNumber: 'Guide', paidAmount: 'Paid'}},
  }),
  'POST /imports/:id/refresh': buildBatchRequest,
  'POST /imports/:id/decisions': ids => ({
    id: ids.batch,
    body: {action: 'link', lineIds: [ids.line], guideId: ids.guide},
  }),
  'POST /imports/:id/apply': buildBatchRequest,
  'POST /imports/:id/discard': buildBatchRequest,
  'POST /imports/:id/undo': ids => ({id: ids.appliedBatch}),

  'POST /attachments': buildEmptyRequest,
  'POST /attachments/:id/extract': ids => ({id: ids.attachment}),
  'GET /media/:mediaKey': ids => ({id: ids.mediaKey}),

  'GET /dashboard': buildReportRequest,
  'GET /reports/by-agreement': buildReportRequest,
  'GET /reports/by-doctor': buildReportRequest,
  'GET /reports/by-procedure': buildReportRequest,
  'GET /reports/by-reason': buildReportRequest,
};
