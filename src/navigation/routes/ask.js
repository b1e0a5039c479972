import { AskScreen } from '../../screens/Ask/AskScreen';

export const askRoutes = { Ask: { component: AskScreen, path: 'ask' } };
