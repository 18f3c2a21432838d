import { CommonActions } from '@react-navigation/native';

interface StackRoute {
  name: string;
  params?: object;
}

/** The stack holds at most one chat, and a mounted Matching screen stays in the match queue. */
const REPLACED_ROUTE_NAMES = ['Chat', 'Practice', 'Matching'];

function isChatRoute({ name, params = {} }: StackRoute, conversationId: string): boolean {
  return name === 'Chat' && 'conversationId' in params && params.conversationId === conversationId;
}

/** Returns an action that resets the stack to `routes` with the chat on top. Kept routes stay mounted. */
export function createOpenChatAction(routes: readonly StackRoute[], conversationId: string) {
  const replacedIndex = routes.findIndex(({ name }) => REPLACED_ROUTE_NAMES.includes(name));
  const keptRoutes = replacedIndex === -1 ? routes : routes.slice(0, replacedIndex);
  const openChatRoute = routes.find(route => isChatRoute(route, conversationId));
  const chatRoute = openChatRoute ?? { name: 'Chat', params: { conversationId } };
  return CommonActions.reset({ index: keptRoutes.length, routes: [...keptRoutes, chatRoute] });
}
