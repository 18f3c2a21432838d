import { Sheet } from '../common/sheets/Sheet';
import { ProfileContent, type ProfileContentProps } from './ProfileContent';

interface ProfileSheetProps extends ProfileContentProps {
  isOpen: boolean;
}

export function ProfileSheet({ isOpen, ...contentProps }: ProfileSheetProps) {
  const { userId, profile, onClose } = contentProps;

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      accessibilityLabel={`${profile.displayName}'s profile`}
    >
      <ProfileContent key={userId} {...contentProps} />
    </Sheet>
  );
}
