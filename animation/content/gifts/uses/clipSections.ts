import type { ActorKeyframe } from '../../../engine/clips/format/actorKeyframe';
import type { Clip } from '../../../engine/clips/format/clip';
import { type Accent, createAccentTracks } from '../../effects/accents';

/** The opening or the ending of a gift's use clip. Its times count from the start of the clip. */
interface ClipSection extends Pick<Clip, 'sender' | 'props' | 'effects'> {
  receiver: ActorKeyframe[];
  accents: Accent[];
}

/** The section that is particular to one gift, with the settings of the whole clip. */
export type Ending = ClipSection & Pick<Clip, 'durationMs' | 'keyMs' | 'camera' | 'inFront'>;

export function joinSections(opening: ClipSection, { accents, ...ending }: Ending): Clip {
  return {
    ...ending,
    sender: [...opening.sender, ...ending.sender],
    receiver: [...opening.receiver, ...ending.receiver],
    props: [...(opening.props ?? []), ...(ending.props ?? [])],
    effects: [...(opening.effects ?? []), ...(ending.effects ?? [])],
    ...createAccentTracks([...opening.accents, ...accents]),
  };
}
