import { CompareScenariosScreen } from '../../screens/Money/Scenarios/CompareScenariosScreen';
import { SituationScreen } from '../../screens/Money/SituationScreen';

export const moneyRoutes = {
  Situation: { component: SituationScreen, path: 'money/situation' },
  CompareScenarios: { component: CompareScenariosScreen },
};
