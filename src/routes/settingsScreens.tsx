import type {RegistryKind} from '../../domain/api/registry';
import {CreateOrganizationScreen} from '../screens/organizations/CreateOrganizationScreen';
import {OrganizationsScreen} from '../screens/organizations/OrganizationsScreen';
import {RegistryScreen} from '../screens/registry/RegistryScreen';
import {ROUTES} from '../shared/utils/routes';
import {Stack} from './stack';

export type SettingsParams = {
  Organizations: undefined;
  CreateOrganization: undefined;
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
  </Stack.Group>
);

export const settingsScreens = (
  <Stack.Group>
    <Stack.Screen name={ROUTES.Registry} component={RegistryScreen} />
  </Stack.Group>
);
