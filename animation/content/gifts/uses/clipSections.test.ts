import { joinSections } from './clipSections';

const OPENING = {
  sender: [{ atMs: 200 }],
  receiver: [{ atMs: 300 }],
  accents: [{ atMs: 400, sound: 'crunch' }],
};
const ENDING = {
  durationMs: 2000,
  keyMs: 400,
  sender: [{ atMs: 1200 }],
  receiver: [{ atMs: 1300 }],
  accents: [{ atMs: 1400, sound: 'pop' }],
};

it("appends the ending's keyframes to the opening's for both avatars", () => {
  expect(joinSections(OPENING, ENDING)).toMatchObject({
    sender: [{ atMs: 200 }, { atMs: 1200 }],
    receiver: [{ atMs: 300 }, { atMs: 1300 }],
  });
});

it('plays the accents of both sections', () => {
  expect(joinSections(OPENING, ENDING).sounds).toEqual([
    { atMs: 400, name: 'crunch' },
    { atMs: 1400, name: 'pop' },
  ]);
});
