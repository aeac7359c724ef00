import type {CreateGuideRequest} from '../../domain/api/guides';
import {GuideDetailScreen} from '../screens/guides/detail/GuideDetailScreen';
import {GuideEditScreen} from '../screens/guides/edit/GuideEditScreen';
import {NotesScreen} from '../screens/guides/notes/NotesScreen';
import {ROUTES} from '../shared/utils/routes';
import {Stack} from './stack';

export type GuideParams = {
  GuideDetail: {guideId: string};
  /** Edits the guide `guideId`, or starts a new one from `prefill`. */
  GuideEdit: {guideId?: string; prefill?: Partial<CreateGuideRequest>};
  Notes: {guideId: string};
};

export const guideScreens = (
  <Stack.Group>
    <Stack.Screen name={ROUTES.GuideDetail} component={GuideDetailScreen} />
    <Stack.Screen name={ROUTES.GuideEdit} component={GuideEditScreen} />
    <Stack.Screen name={ROUTES.Notes} component={NotesScreen} />
  </Stack.Group>
);
