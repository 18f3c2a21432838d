interface StackRoute {
  name: string;
  params?: object;
}

/** The stack holds at most one chat, and a mounted Matching screen stays in the match queue. */
const REPLACED_ROUTE_NAMES = ['Chat', 'Practice', 'Matching'];

function isChatRoute({ name, params = {} }: StackRoute, conversationId: string): boolean {
  return name === 'Chat' && 'conversationId' in params && params.conversationId === conversationId;
}

/** Returns `routes` with the chat on top. The screens under it keep their unsaved input. */
export function getRoutesToChat(
  routes: readonly StackRoute[],
  conversationId: string,
): StackRoute[] {
  const replacedIndex = routes.findIndex(({ name }) => REPLACED_ROUTE_NAMES.includes(name));
  const keptRoutes = replacedIndex === -1 ? routes : routes.slice(0, replacedIndex);
  const openChatRoute = routes.find(route => isChatRoute(route, conversationId));
  return [...keptRoutes, openChatRoute ?? { name: 'Chat', params: { conversationId } }];
}
