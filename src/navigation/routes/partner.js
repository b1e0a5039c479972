import { PartnerScreen } from '../../screens/Partner/PartnerScreen';

export const partnerRoutes = { Partner: { component: PartnerScreen, path: 'partner' } };
