import { PlanEditorScreen } from './PlanEditorScreen';
import { PlanHistoryScreen } from './PlanHistoryScreen';

export const routes = [
  { name: 'PlanEditor', path: 'plan', getComponent: () => PlanEditorScreen },
  { name: 'PlanHistory', path: 'plan/:planId/history', getComponent: () => PlanHistoryScreen },
];
