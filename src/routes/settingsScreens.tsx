import type {RegistryKind} from '../../domain/api/registry';
import {DeleteAccountScreen} from '../screens/more/DeleteAccountScreen';
import {MembersScreen} from '../screens/more/members/MembersScreen';
import {CreateOrganizationScreen} from '../screens/organizations/CreateOrganizationScreen';
import {OrganizationSettingsScreen} from '../screens/organizations/OrganizationSettingsScreen';
import {OrganizationsScreen} from '../screens/organizations/OrganizationsScreen';
import {RegistryScreen} from '../screens/registry/RegistryScreen';
import {ROUTES} from '../shared/utils/routes';
import {Stack} from './stack';

export type SettingsParams = {
  Organizations: undefined;
  CreateOrganization: undefined;
  DeleteAccount: undefined;
  Members: undefined;
  OrganizationSettings: undefined;
  Registry: {kind: RegistryKind};
};

/** Available to a signed-in user, with or without a selected organization. */
export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name={ROUTES.Organizations} component={OrganizationsScreen} />
    <Stack.Screen
      name={ROUTES.CreateOrganization}
      component={CreateOrganizationScreen}
    />
    <Stack.Screen name={ROUTES.DeleteAccount} component={DeleteAccountScreen} />
  </Stack.Group>
);

export const settingsScreens = (
  <Stack.Group>
    <Stack.Screen name={ROUTES.Registry} component={RegistryScreen} />
    <Stack.Screen name={ROUTES.Members} component={MembersScreen} />
    <Stack.Screen
      name={ROUTES.OrganizationSettings}
      component={OrganizationSettingsScreen}
    />
  </Stack.Group>
);
