export const GUIDE_ERRORS = {
  stale_version: [409, 'Changed by another user — reload'],
  guide_not_draft: [409, 'This guide has already been submitted.'],
  guide_is_draft: [409, 'Submit this guide first.'],
  guide_has_money: [409, 'Void this guide’s payments and rejections first.'],
  already_recorded: [
    409,
    'Your first attempt was saved before the connection dropped, without these changes. Close this form and correct it on the guide.',
  ],
  already_voided: [409, 'This entry has been voided.'],
  rejection_has_dispute: [409, 'A rejection with a dispute cannot be voided.'],
  dispute_already_open: [409, 'This rejection has an open dispute.'],
  dispute_not_open: [409, 'This dispute has already ended.'],
  dispute_not_latest: [409, 'Only the latest dispute can be reopened.'],
  number_taken: [422, 'This agreement already has a guide with this number.'],
  items_required: [
    422,
    'Add at least one item with a price before submitting.',
  ],
  before_service_date: [422, 'The date cannot be before the service date.'],
  after_submission_date: [
    422,
    'The service date cannot be after the day the guide was submitted.',
  ],
  overpayment: [
    422,
    'This is {{excess, money}} more than the guide can still receive.',
  ],
  rejection_exceeds_open: [
    422,
    'A rejection cannot exceed the {{max, money}} still open.',
  ],
  rejection_exceeds_item: [
    422,
    'A rejection cannot exceed the {{max, money}} open on this item.',
  ],
  claim_exceeds_rejection: [422, 'You can claim at most {{max, money}}.'],
  recovered_exceeds_claim: [
    422,
    'The recovered amount cannot exceed the {{max, money}} claimed.',
  ],
  agreement_fixed: [422, 'The agreement cannot change once money is posted.'],
  billed_below_posted: [
    422,
    'The total cannot go below the {{min, money}} already received or rejected.',
  ],
  item_below_rejected: [
    422,
    'Item {{procedureCode}} cannot go below the {{min, money}} rejected on it.',
  ],
  item_has_money: [
    422,
    'Item {{procedureCode}} has payments or rejections and cannot be removed.',
  ],
} as const;
