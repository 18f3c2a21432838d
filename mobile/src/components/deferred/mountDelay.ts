/** Three frames, in which the response to a tap is shown and its transition starts. */
export const MOUNT_DELAY_MS = 50;
