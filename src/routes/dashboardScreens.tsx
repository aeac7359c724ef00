import type {
  GuideFilter,
  ListFilter,
  RejectionFilter,
} from '../../domain/api/lists';
import {PayerScreen} from '../screens/dashboard/PayerScreen';
import {PayersScreen} from '../screens/dashboard/PayersScreen';
import {PaymentsScreen} from '../screens/entries/PaymentsScreen';
import {RejectionsScreen} from '../screens/entries/RejectionsScreen';
import {FilteredGuidesScreen} from '../screens/guides/list/FilteredGuidesScreen';
import {ROUTES} from '../shared/utils/routes';
import {Stack} from './stack';

export type DashboardParams = {
  Payers: {view: 'amounts' | 'behavior'};
  Payer: {agreementId: string; payerName: string};
  FilteredGuides: {title?: string; filter: GuideFilter};
  Payments: {filter: ListFilter};
  Rejections: {filter: RejectionFilter};
};

export const dashboardScreens = (
  <Stack.Group>
    <Stack.Screen name={ROUTES.Payers} component={PayersScreen} />
    <Stack.Screen name={ROUTES.Payer} component={PayerScreen} />
    <Stack.Screen
      name={ROUTES.FilteredGuides}
      component={FilteredGuidesScreen}
    />
    <Stack.Screen name={ROUTES.Payments} component={PaymentsScreen} />
    <Stack.Screen name={ROUTES.Rejections} component={RejectionsScreen} />
  </Stack.Group>
);
