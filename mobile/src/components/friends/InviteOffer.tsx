import { useState } from 'react';
import { NoResults } from '../common/states/NoResults';
import { InviteButton } from './InviteButton';

export function InviteOffer({ email }: { email: string }) {
  const [isInvited, setIsInvited] = useState(false);

  return (
    <NoResults message={`We can't find ${email} on Poppet. Want to invite them?`}>
      <InviteButton
        channel="email"
        email={email}
        isInvited={isInvited}
        onInvited={() => setIsInvited(true)}
      />
    </NoResults>
  );
}
