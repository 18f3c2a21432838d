import { GESTURES } from './gestureRegistry';
import { selectGesture } from './selectGesture';

function selectGestureId(message) {
  const gesture = selectGesture(message);
  return Object.keys(GESTURES).find(id => GESTURES[id] === gesture);
}

describe('the table', () => {
  it('has at least 20 gestures with triggers', () => {
    const gestures = Object.values(GESTURES).filter(({ triggers }) => triggers);

    expect(gestures.length).toBeGreaterThanOrEqual(20);
  });

  it('has no trigger that selects another gesture', () => {
    const shadowedTriggers = Object.entries(GESTURES).flatMap(
      ([id, { triggers }]) =>
        triggers?.split(' ').filter(text => selectGestureId(text) !== id) ?? [],
    );

    expect(shadowedTriggers).toEqual([]);
  });

  it.each([
    ['hello there', 'gesture_greet'],
    ['lol', 'gesture_laugh'],
    ['where are you?', 'gesture_shrug'],
    ['COME HERE', 'gesture_shout'],
    ['💜', 'gesture_blush'],
    ['yes', 'gesture_nod'],
    ['no', 'gesture_shake_head'],
  ])('maps "%s" to %s', (message, expectedId) => {
    expect(selectGestureId(message)).toBe(expectedId);
  });

  it.each(['the train leaves at six', '12345', '...', ''])('talks for unmatched "%s"', message => {
    expect(selectGestureId(message)).toBe('gesture_talk');
  });

  it.each([
    ['hi, how are you?', 'gesture_greet'],
    ['are you ok?', 'gesture_shrug'],
    ['no problem', 'gesture_approve'],
  ])('selects the first match for "%s"', (message, expectedId) => {
    expect(selectGestureId(message)).toBe(expectedId);
  });
});

describe('words', () => {
  it.each(['this', 'nothing', 'eyes', 'lollipop', 'hi5'])(
    'ignores a trigger inside "%s"',
    message => {
      expect(selectGestureId(message)).toBe('gesture_talk');
    },
  );

  it('keeps a combining accent in its word', () => {
    expect(selectGestureId('no\u0301s')).toBe('gesture_talk');
  });

  it.each(['Hello', 'HELLO', 'hElLo'])('ignores the case of "%s"', message => {
    expect(selectGestureId(message)).toBe('gesture_greet');
  });

  it('matches full-width letters', () => {
    expect(selectGestureId('ｈｅｌｌｏ')).toBe('gesture_greet');
  });

  it.each(['heyyy', 'hii', 'heeellloooooooo'])('matches the stretched "%s"', message => {
    expect(selectGestureId(message)).toBe('gesture_greet');
  });

  it('requires both letters of a double letter', () => {
    expect(selectGestureId('the ops team')).toBe('gesture_talk');
  });

  it.each(['hahaha', 'hahahahah', 'ahahaha', 'lololol'])(
    'matches the repeated syllable of "%s"',
    message => {
      expect(selectGestureId(message)).toBe('gesture_laugh');
    },
  );

  it.each(['hey!!!', '(hi)', 'oh,hello...', '¡hola!'])(
    'ignores the punctuation of "%s"',
    message => {
      expect(selectGestureId(message)).toBe('gesture_greet');
    },
  );

  it('matches a phrase across any whitespace', () => {
    expect(selectGestureId('good \n morning')).toBe('gesture_greet');
  });

  it('talks for 1,000 letters that almost match a trigger', () => {
    expect(selectGestureId(`${'z'.repeat(999)}a`)).toBe('gesture_talk');
  });
});

describe('emoji', () => {
  it('ignores a skin tone', () => {
    expect(selectGestureId('👋🏿')).toBe('gesture_greet');
  });

  it.each(['\u2764', '\u2764\uFE0F', '\u2764\uFE0E'])(
    'ignores a variation selector in %j',
    message => {
      expect(selectGestureId(message)).toBe('gesture_blush');
    },
  );

  it('ignores a gender sign', () => {
    expect(selectGestureId('🤷🏽‍♀️')).toBe('gesture_shrug');
  });

  it('separates an emoji from an adjacent word', () => {
    expect(selectGestureId('☀️hello')).toBe('gesture_greet');
  });

  it('matches an emoticon', () => {
    expect(selectGestureId('for you <3')).toBe('gesture_blush');
  });

  it.each(['it takes <30 minutes', 'note:do it'])('finds no emoticon in "%s"', message => {
    expect(selectGestureId(message)).toBe('gesture_talk');
  });
});

describe('questions', () => {
  it.each([
    ['Spanish', '¿vienes'],
    ['Chinese', '你在哪里？'],
    ['Arabic', 'أين أنت؟'],
    ['Armenian', 'Որտե՞ղ ես'],
    ['Amharic', 'የት ነህ፧'],
    ['Greek', 'Πού είσαι;'],
  ])('shrugs for a question mark in %s', (_language, message) => {
    expect(selectGestureId(message)).toBe('gesture_shrug');
  });

  it('talks for a semicolon after a Latin letter', () => {
    expect(selectGestureId('running late; start without me')).toBe('gesture_talk');
  });
});

describe('capitals', () => {
  it('shouts in Cyrillic capitals', () => {
    expect(selectGestureId('ИДИ СЮДА')).toBe('gesture_shout');
  });

  it.each(['我马上就到了', 'أنا في الطريق', 'אני בדרך', 'मैं रास्ते में हूँ'])(
    'talks for "%s", whose script has no case',
    message => {
      expect(selectGestureId(message)).toBe('gesture_talk');
    },
  );

  it('talks for an acronym in a script without case', () => {
    expect(selectGestureId('我在IKEA等你')).toBe('gesture_talk');
  });

  it('talks for a short abbreviation', () => {
    expect(selectGestureId('FYI')).toBe('gesture_talk');
  });
});

describe('links', () => {
  it.each(['https://example.com/watch?v=1', 'example.com/watch?v=1'])(
    'ignores the question mark in %s',
    message => {
      expect(selectGestureId(message)).toBe('gesture_talk');
    },
  );

  it('ignores a trigger in a link', () => {
    expect(selectGestureId('https://example.com/hello')).toBe('gesture_talk');
  });

  it('shrugs for a question mark after a link', () => {
    expect(selectGestureId('have you seen example.com?')).toBe('gesture_shrug');
  });

  it('shouts for capitals beside a lowercase link', () => {
    expect(selectGestureId('LOOK https://example.com')).toBe('gesture_shout');
  });
});

describe('negation', () => {
  it.each([
    ["I don't love you", 'gesture_talk'],
    ['i dont really miss you', 'gesture_talk'],
    ['I’m not sorry', 'gesture_talk'],
    ['no thanks', 'gesture_shake_head'],
    ['not very nice', 'gesture_talk'],
  ])('plays no negated trigger of "%s"', (message, expectedId) => {
    expect(selectGestureId(message)).toBe(expectedId);
  });

  it.each([
    ["I can't come, love you", 'gesture_blush'],
    ["can't thank you enough", 'gesture_thank'],
    ["can't stop crying", 'gesture_cry'],
    ["I won't ❤️", 'gesture_blush'],
    ["I can't lol", 'gesture_laugh'],
  ])('selects for "%s" the gesture %s', (message, expectedId) => {
    expect(selectGestureId(message)).toBe(expectedId);
  });
});

describe('bad news', () => {
  it.each([
    ['my grandma died lol', 'gesture_sigh'],
    ['haha I got fired 🎉', 'gesture_sigh'],
    ['we broke up 😭 lol', 'gesture_cry'],
  ])('outranks the joke in "%s"', (message, expectedId) => {
    expect(selectGestureId(message)).toBe(expectedId);
  });

  it.each(['my phone died lol', 'I literally died 😂', 'nobody died haha'])(
    'is not found in "%s"',
    message => {
      expect(selectGestureId(message)).toBe('gesture_laugh');
    },
  );
});
