export const ROUTES = {
  SignIn: 'SignIn',
  Organizations: 'Organizations',
  CreateOrganization: 'CreateOrganization',
  Tabs: 'Tabs',

  Dashboard: 'Dashboard',
  Payers: 'Payers',
  Payer: 'Payer',
  Payments: 'Payments',
  Rejections: 'Rejections',

  Guides: 'Guides',
  FilteredGuides: 'FilteredGuides',
  GuideDetail: 'GuideDetail',
  GuideEdit: 'GuideEdit',
  Notes: 'Notes',
  Capture: 'Capture',
  Photo: 'Photo',

  Check: 'Check',
  NewCheck: 'NewCheck',
  MapColumns: 'MapColumns',
  Batch: 'Batch',
  BatchLines: 'BatchLines',
  OmittedGuides: 'OmittedGuides',
  SkippedRows: 'SkippedRows',

  Reports: 'Reports',

  More: 'More',
  Registry: 'Registry',
  Members: 'Members',
  OrganizationSettings: 'OrganizationSettings',
  DeleteAccount: 'DeleteAccount',
} as const;
