export const ORGANIZATION_ERRORS = {
  not_member: [403, 'You are not a member of this organization.'],
  not_owner: [403, 'Only an owner of the organization can do this.'],
  last_owner: [
    409,
    'An organization needs an owner. Make another member an owner first.',
  ],
  sole_owner: [
    409,
    'You are the only owner of {{name}}. Hand it over or delete it first.',
  ],
  already_member: [409, 'This person is already a member.'],
  currency_fixed: [422, 'The currency cannot change once there are guides.'],
  name_mismatch: [422, 'This is not the organization’s name.'],
  invalid_email: [422, 'Enter a valid e-mail address.'],
  invite_unknown: [422, 'This code is not valid. Check it against the e-mail.'],
  invite_wrong_address: [
    422,
    'This code was sent to another address. Sign in with the Google account that received it.',
  ],
  invite_used: [422, 'This code has already been used. Ask for a new invite.'],
  invite_revoked: [
    422,
    'This invite was revoked or replaced. Use the latest e-mail, or ask for a new invite.',
  ],
  invite_expired: [422, 'This code has expired. Ask for a new invite.'],
  mail_failed: [
    502,
    'The invite could not be e-mailed. Check the address and try again.',
  ],
} as const;
