import type {LineFilter} from '../../domain/api/statements';
import type {IsoDate} from '../../domain/dates';
import {BatchLinesScreen} from '../screens/check/lines/BatchLinesScreen';
import {BatchScreen} from '../screens/check/review/BatchScreen';
import {OmittedGuidesScreen} from '../screens/check/review/OmittedGuidesScreen';
import {SkippedRowsScreen} from '../screens/check/review/SkippedRowsScreen';
import {MapColumnsScreen} from '../screens/check/upload/MapColumnsScreen';
import {NewCheckScreen} from '../screens/check/upload/NewCheckScreen';
import {ROUTES} from '../shared/utils/routes';
import {Stack} from './stack';

export type CheckParams = {
  NewCheck: {agreementId?: string} | undefined;
  MapColumns: {batchId: string};
  Batch: {batchId: string};
  BatchLines: {batchId: string; filter?: LineFilter};
  OmittedGuides: {batchId: string; dueTo: IsoDate};
  SkippedRows: {batchId: string};
};

export const checkScreens = (
  <Stack.Group>
    <Stack.Screen name={ROUTES.NewCheck} component={NewCheckScreen} />
    <Stack.Screen name={ROUTES.MapColumns} component={MapColumnsScreen} />
    <Stack.Screen name={ROUTES.Batch} component={BatchScreen} />
    <Stack.Screen name={ROUTES.BatchLines} component={BatchLinesScreen} />
    <Stack.Screen name={ROUTES.OmittedGuides} component={OmittedGuidesScreen} />
    <Stack.Screen name={ROUTES.SkippedRows} component={SkippedRowsScreen} />
  </Stack.Group>
);
