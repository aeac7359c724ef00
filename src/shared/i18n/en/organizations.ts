export const organizations = {
  organizations: {
    create: 'Create organization',
    choose: 'Organizations',
    switch: 'Switch organization',
    current: 'Current',
    name: 'Organization name',
    introduction:
      'Your practice, clinic or billing company. Its guides and figures are shared with the people you invite, and with nobody else.',
    roles: {
      owner: 'Owner',
      staff: 'Staff',
    },
  },
};
