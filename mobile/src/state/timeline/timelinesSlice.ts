import { createSlice, current } from '@reduxjs/toolkit';
import { changeConfirmed } from '../outbox/eventChangesSlice';
import { eventSent } from '../outbox/outboxSlice';
import {
  changedEventsReceived,
  historyWindowJoined,
  quotedEventsReceived,
  latestEventsReceived,
  olderEventsReceived,
  chatOpened,
} from '../sync/timelineActions';
import {
  applyChangedEvents,
  applyLatestPage,
  applyOlderPage,
  applyReceipt,
  createTimeline,
  mergeEvents,
  recordConfirmedChange,
  trimTimeline,
  type Timeline,
} from './timeline';

const MAX_TIMELINE_COUNT = 20;

/** The most recently used timeline is first. */
const initialState: Timeline[] = [];

function updateTimeline(
  draft: Timeline[],
  conversationId: string,
  update: (timeline: Timeline) => Timeline,
): Timeline[] {
  // Plain objects keep their identity and avoid one proxy for each event.
  const timelines = current(draft);
  const timeline = timelines.find(candidate => candidate.conversationId === conversationId);
  const otherTimelines = timelines.filter(candidate => candidate !== timeline);
  return [update(timeline ?? createTimeline(conversationId)), ...otherTimelines];
}

export const timelinesSlice = createSlice({
  name: 'timelines',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      // Trimming when a chat closes would lose the scroll position under a screen on top of it.
      .addCase(chatOpened, (state, { payload: openedId }) =>
        current(state)
          .slice(0, MAX_TIMELINE_COUNT)
          .map(timeline =>
            timeline.conversationId === openedId ? timeline : trimTimeline(timeline),
          ),
      )
      .addCase(latestEventsReceived, (state, { payload: { conversationId, page } }) =>
        updateTimeline(state, conversationId, timeline => applyLatestPage(timeline, page)),
      )
      .addCase(olderEventsReceived, (state, { payload: { conversationId, page, cursorId } }) =>
        updateTimeline(state, conversationId, timeline => applyOlderPage(timeline, page, cursorId)),
      )
      .addCase(changedEventsReceived, (state, { payload: { conversationId, events } }) =>
        updateTimeline(state, conversationId, timeline => applyChangedEvents(timeline, events)),
      )
      .addCase(quotedEventsReceived, (state, { payload: { conversationId, events } }) =>
        updateTimeline(state, conversationId, timeline => ({
          ...timeline,
          quotedEvents: mergeEvents(timeline.quotedEvents ?? [], events),
        })),
      )
      .addCase(historyWindowJoined, (state, { payload: { conversationId, events, hasOlder } }) =>
        updateTimeline(state, conversationId, timeline => ({
          ...timeline,
          events: mergeEvents(timeline.events, events),
          hasOlder,
        })),
      )
      .addCase(changeConfirmed, (state, { payload: change }) =>
        updateTimeline(state, change.conversationId, timeline =>
          recordConfirmedChange(timeline, change),
        ),
      )
      .addCase(eventSent, (state, { payload: event }) =>
        updateTimeline(state, event.conversationId, timeline => applyReceipt(timeline, event)),
      ),
});
