import { matchesSearchText } from '@poppet/core';
import type { Person } from '../../state/friends/friendSelectors';
import { formatElapsedTime } from '../../text/timeText';

export type FriendListItem =
  | { type: 'title'; key: string; title: string }
  | { type: 'person'; key: string; person: Person; subtitle: string | undefined };

interface FriendListInput {
  incomingRequests: Person[];
  sentRequests: Person[];
  friends: Person[];
  searchText: string;
  currentTime: number;
}

/** Returns the sections as one flat list, so that all of their rows are virtualized. */
export function buildFriendListItems(input: FriendListInput): FriendListItem[] {
  const { searchText, currentTime } = input;
  const formatAge = (person: Person) => formatElapsedTime(person.requestedAt, currentTime, ' ago');

  function buildSection(
    title: string,
    people: Person[],
    getSubtitle?: (person: Person) => string,
  ): FriendListItem[] {
    const rows = people
      .filter(({ profile }) => matchesSearchText(profile.displayName, searchText))
      .map((person): FriendListItem => ({
        type: 'person',
        key: person.userId,
        person,
        subtitle: getSubtitle?.(person),
      }));
    return rows.length === 0 ? [] : [{ type: 'title', key: title, title }, ...rows];
  }

  return [
    ...buildSection('Requests', input.incomingRequests, formatAge),
    ...buildSection('Sent requests', input.sentRequests, person => `Sent ${formatAge(person)}`),
    ...buildSection('Your friends', input.friends),
  ];
}
