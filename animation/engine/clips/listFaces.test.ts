import { compileClip } from './compiler/compileClip';
import { listClipFaces, listLoopFaces } from './listFaces';
import { createTestClip } from './testing/sampleTestClip';

it('lists a face that shows only for a moment of a turn', () => {
  const sender = [
    { atMs: 100, holdMs: 540, expression: 'angry' },
    { atMs: 700, holdMs: 500, expression: 'angry', facing: 'away' },
  ];
  const { motion } = compileClip(createTestClip({ sender }));

  expect(listClipFaces(motion, 'sender')).toContainEqual(
    expect.objectContaining({ expression: 'angry', view: 'front' }),
  );
});

it('lists each face of a loop once with open eyes and once blinking', () => {
  const sender = [{ atMs: 0, holdMs: 1000, expression: 'sad' }];
  const { motion } = compileClip(createTestClip({ isLoop: true, sender }));

  expect(
    listLoopFaces(motion).map(({ expression, isBlinking }) => [expression, isBlinking]),
  ).toEqual([
    ['sad', false],
    ['sad', true],
  ]);
});
