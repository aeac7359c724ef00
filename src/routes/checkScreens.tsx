import {BatchScreen} from '../screens/check/BatchScreen';
import {MapColumnsScreen} from '../screens/check/MapColumnsScreen';
import {NewCheckScreen} from '../screens/check/NewCheckScreen';
import {ROUTES} from '../shared/utils/routes';
import {Stack} from './stack';

export type CheckParams = {
  NewCheck: undefined;
  MapColumns: {batchId: string};
  Batch: {batchId: string};
};

export const checkScreens = (
  <Stack.Group>
    <Stack.Screen name={ROUTES.NewCheck} component={NewCheckScreen} />
    <Stack.Screen name={ROUTES.MapColumns} component={MapColumnsScreen} />
    <Stack.Screen name={ROUTES.Batch} component={BatchScreen} />
  </Stack.Group>
);
