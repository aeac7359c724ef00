import {useAppNavigation} from '../../routes/stack';
import {ROUTES} from '../../shared/utils/routes';

/** Returns the press handler of every "Add guide" button. */
export const useAddGuide = () => {
  const navigation = useAppNavigation();
  return () => navigation.navigate(ROUTES.GuideEdit, {});
};
