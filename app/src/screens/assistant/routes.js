import { AssistantScreen } from './AssistantScreen';

export { AssistantButton as HeaderButton } from '../../components/assistant/AssistantButton';
export { AnswerListener as Listener } from '../../components/assistant/useChat';

export const routes = [
  { name: 'Assistant', path: 'assistant', getComponent: () => AssistantScreen },
];
