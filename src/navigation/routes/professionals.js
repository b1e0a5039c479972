import { ProfileEditorScreen } from '../../screens/ProfessionalProfile/ProfileEditorScreen';
import { ProfessionalDetailScreen } from '../../screens/Professionals/ProfessionalDetailScreen';
import { ProfessionalsScreen } from '../../screens/Professionals/ProfessionalsScreen';

export const professionalsRoutes = {
  Professionals: { component: ProfessionalsScreen, path: 'professionals' },
  ProfessionalDetail: {
    component: ProfessionalDetailScreen,
    path: 'professionals/:professionalId',
  },
};

export const profileRoutes = {
  ProfileEditor: { component: ProfileEditorScreen, path: 'profile/edit' },
};
