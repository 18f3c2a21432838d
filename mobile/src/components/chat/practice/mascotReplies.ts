import { GESTURES } from '@poppet/animation/content/gestures/gestureRegistry';
import { selectGesture } from '@poppet/animation/content/gestures/selectGesture';
import { createTextContent, findItemOfKind, type EventFields } from '@poppet/core';

const COMFORT_LINE = "I'm sorry. A real friend would want to hear that.";

/** The line that answers a text, by the gesture that the text plays. */
const LINES_BY_GESTURE_ID: Record<string, string> = {
  gesture_greet: 'Hello hello! 👋',
  gesture_laugh: 'Haha, you crack me up',
  gesture_goodbye: 'Bye! Come back with a friend',
  gesture_thank: 'Aww, any time',
  gesture_apologize: 'No worries!',
  gesture_blush: 'Aww, stop it',
  gesture_kiss: 'Aww, stop it',
  gesture_cheer: 'Yay! 🎉',
  gesture_dance: "Let's dance!",
  gesture_yawn: 'Good night 😴',
  gesture_shrug: "No idea! I'm only a practice bot.",
  gesture_stomp: 'Oops. Pie in my face?',
  gesture_cry: COMFORT_LINE,
  gesture_sigh: COMFORT_LINE,
};

const OTHER_LINES = ['Nice! Now try “lol”', 'Ooh. Try “omg” next', 'I only know a few lines 😅'];

const LOW_MOOD_IDS = ['mood_unhappy', 'mood_angry', 'mood_sick'];

function selectLine(text: string, eventCount: number): string {
  const gesture = selectGesture(text);
  const match = Object.entries(LINES_BY_GESTURE_ID).find(([id]) => GESTURES[id] === gesture);
  return match?.[1] ?? OTHER_LINES[eventCount % OTHER_LINES.length] ?? '';
}

/** Returns the mascot's answer to `event`. `eventCount` varies the answers to unknown text. */
export function getMascotReply(event: EventFields, eventCount: number): EventFields {
  switch (event.type) {
    case 'action':
      return { type: 'action', itemId: event.itemId };
    case 'gift':
      return { type: 'gift_use', itemId: event.itemId };
    case 'gift_use':
      return createTextContent('Wow, lucky you!');
    case 'mood':
      return LOW_MOOD_IDS.includes(event.itemId)
        ? { type: 'action', itemId: 'action_there_there' }
        : createTextContent(`Feeling ${findItemOfKind('mood', event.itemId)?.feeling}. It shows!`);
    case 'place':
      return createTextContent('Wow, what a view!');
    case 'text':
    case 'emoji':
    case 'photo':
    case 'voice':
      return createTextContent(selectLine('body' in event ? (event.body ?? '') : '', eventCount));
  }
}
