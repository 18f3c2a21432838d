import { getNeutralFace } from '@poppet/animation/engine/rig/faceCells';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { makeMutable } from 'react-native-reanimated';
import { DrawingImage } from '../DrawingImage';
import { FaceListsContext, LiveFace } from './LiveFace';

const BOX = { position: 'absolute', left: 0, top: 0, width: 100, height: 100 };
const POSE = { expression: 'neutral', view: 'front', gaze: 'natural', headTurn: 0 };
const FRAME = makeMutable({ actor: { state: { pose: POSE } }, isBlinking: false });

function renderFace() {
  const hasFace = makeMutable(false);
  const createFace = view => (
    <FaceListsContext value={[[getNeutralFace(view)]]}>
      <LiveFace draw={() => []} hasFace={hasFace} frame={FRAME} box={BOX} scale={1} />
    </FaceListsContext>
  );
  render(createFace('front'));
  return { hasFace, replaceFaceList: () => screen.rerender(createFace('threeQuarter')) };
}

it('reports a face once its image has loaded', () => {
  const { hasFace } = renderFace();

  fireEvent(screen.UNSAFE_getByType(DrawingImage), 'load');

  expect(hasFace.get()).toBe(true);
});

it('reports no face when an image is replaced before it has loaded', () => {
  const { hasFace, replaceFaceList } = renderFace();

  replaceFaceList();

  expect(hasFace.get()).toBe(false);
});
