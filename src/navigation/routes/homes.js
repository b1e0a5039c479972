import { CompareScreen } from '../../screens/Compare/CompareScreen';
import { HomeDetailScreen } from '../../screens/HomeDetail/HomeDetailScreen';
import { HomeFormScreen } from '../../screens/HomeForm/HomeFormScreen';

export const homesRoutes = {
  HomeDetail: { component: HomeDetailScreen, path: 'properties/:propertyId' },
  HomeForm: { component: HomeFormScreen, path: 'home-form/:propertyId?' },
  Compare: {
    component: CompareScreen,
    path: 'compare/:propertyIds',
    parse: { propertyIds: (text) => text.split(',') },
  },
};
