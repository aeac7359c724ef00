export interface DevAccount {
  name: string;
  email: string;
  description: string;
}

export const OWNER_ACCOUNT: DevAccount = {
  name: 'Helena Matos',
  email: 'helena@horizonte.example',
  description: 'Owner of the sample clinic',
};
export const STAFF_ACCOUNT: DevAccount = {
  name: 'Caio Ribeiro',
  email: 'caio@horizonte.example',
  description: 'Billing staff at the sample clinic',
};
export const NEW_ACCOUNT: DevAccount = {
  name: 'Nina Prado',
  email: 'nina@example.com',
  description: 'New user with no organization',
};
