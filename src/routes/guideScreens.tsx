import type {CreateGuideRequest} from '../../domain/api/guides';
import {CaptureScreen} from '../screens/capture/CaptureScreen';
import type {GuidePhoto} from '../screens/capture/guidePhoto';
import {PhotoScreen} from '../screens/capture/viewer/PhotoScreen';
import {GuideDetailScreen} from '../screens/guides/detail/GuideDetailScreen';
import {GuideEditScreen} from '../screens/guides/edit/GuideEditScreen';
import {NotesScreen} from '../screens/guides/notes/NotesScreen';
import {ROUTES} from '../shared/utils/routes';
import {Stack} from './stack';

export type GuideParams = {
  GuideDetail: {guideId: string};
  /** Edits the guide `guideId`, or starts a new one from `prefill` and `photo`. */
  GuideEdit: {
    guideId?: string;
    prefill?: Partial<CreateGuideRequest>;
    photo?: GuidePhoto;
  };
  Notes: {guideId: string};
  Capture: undefined;
  Photo: {mediaKey: string};
};

export const guideScreens = (
  <Stack.Group>
    <Stack.Screen name={ROUTES.GuideDetail} component={GuideDetailScreen} />
    <Stack.Screen name={ROUTES.GuideEdit} component={GuideEditScreen} />
    <Stack.Screen name={ROUTES.Notes} component={NotesScreen} />
    <Stack.Screen name={ROUTES.Capture} component={CaptureScreen} />
    <Stack.Screen
      name={ROUTES.Photo}
      component={PhotoScreen}
      // The swipe-back gesture of iOS would interrupt a drag of the photo.
      options={{gestureEnabled: false}}
    />
  </Stack.Group>
);
