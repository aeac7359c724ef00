export const ORGANIZATION_ERRORS = {
  not_member: [403, 'You are not a member of this organization.'],
} as const;
