/** An event is refused when its write is denied twice without a reason. */
export function refuseNextEvent({ services }) {
  services.firebaseClient.writes.createEvent
    .mockResolvedValueOnce({ status: 'denied' })
    .mockResolvedValueOnce({ status: 'denied' });
}
