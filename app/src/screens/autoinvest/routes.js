import { PlanEditorScreen } from './PlanEditorScreen';
import { PlanHistoryScreen } from './PlanHistoryScreen';

export const routes = [
  { name: 'PlanEditor', path: 'plan', component: PlanEditorScreen },
  { name: 'PlanHistory', path: 'plan/:planId/history', component: PlanHistoryScreen },
];
