import type {GuideFilter} from '../../domain/api/guideList';
import {FilteredGuidesScreen} from '../screens/guides/list/FilteredGuidesScreen';
import {ROUTES} from '../shared/utils/routes';
import {Stack} from './stack';

export type DashboardParams = {
  FilteredGuides: {title?: string; filter: GuideFilter};
};

export const dashboardScreens = (
  <Stack.Group>
    <Stack.Screen
      name={ROUTES.FilteredGuides}
      component={FilteredGuidesScreen}
    />
  </Stack.Group>
);
