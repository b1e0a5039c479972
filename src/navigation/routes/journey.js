import { StageScreen } from '../../screens/Journey/StageScreen';

export const journeyRoutes = {
  Stage: {
    component: StageScreen,
    path: 'stages/:stageIndex?',
    parse: { stageIndex: Number },
    alias: ['tasks/:taskKey'],
  },
};
