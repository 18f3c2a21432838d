import { PLACE_BOUNDS } from '@poppet/animation/engine/places/placeArt';
import type { ServiceContext } from '@poppet/backend/src/services/context';
import { uploadMedia } from '@poppet/backend/src/services/media/uploadMedia';
import { createSilentAudio } from '@poppet/backend/src/testing/createSilentAudio';
import { LOUDNESS_INTERVAL_MS, MEDIA_FUNCTION_NAMES, VOICE_MIME_TYPE } from '@poppet/core';
import { encodeLoudness } from '@poppet/mobile/src/components/chat/voice/loudness';
import { DEFAULT_PORTS, getFunctionsUrl } from '../emulatorAddresses';
import { getSimulatedDecibels } from '../fakes/simulatedSpeech';
import type { DemoEvent } from './demoChats';
import { renderPlacePhoto } from './renderPlacePhoto';

const MEDIA_URL = `${getFunctionsUrl('localhost', DEFAULT_PORTS.functions)}/${MEDIA_FUNCTION_NAMES.resource}`;

/** Uploads the files of a photo or voice event, and returns the event with their fields. */
export async function seedMedia(
  context: ServiceContext,
  event: Exclude<DemoEvent, { type: 'gift' }>,
) {
  async function uploadFile(bytes: Buffer, mimeType?: string): Promise<string> {
    const { mediaId } = await uploadMedia(context, event.senderId, bytes, mimeType);
    return `${MEDIA_URL}/${mediaId}`;
  }

  if (event.type === 'voice') {
    const { durationMs, ...fields } = event;
    const url = await uploadFile(Buffer.from(await createSilentAudio(durationMs)), VOICE_MIME_TYPE);
    const levels = Array.from({ length: durationMs / LOUDNESS_INTERVAL_MS }, (_, index) =>
      getSimulatedDecibels(index * LOUDNESS_INTERVAL_MS),
    );
    return { ...fields, voice: { url, durationMs, loudness: encodeLoudness(levels) } };
  }
  if (event.type === 'photo') {
    const { placeIds, ...fields } = event;
    const urls: string[] = [];
    for (const placeId of placeIds)
      urls.push(await uploadFile(await renderPlacePhoto(placeId, false)));
    const [photoUrl = null, ...extraPhotoUrls] = urls;
    const photoAspectRatio = PLACE_BOUNDS.width / PLACE_BOUNDS.height;
    return { ...fields, photoUrl, extraPhotoUrls, photoAspectRatio };
  }
  return event;
}
