import type { Permission } from '../../hooks/usePermission';
import { Button } from '../common/controls/Button';
import { MenuGroup } from '../common/rows/MenuGroup';
import { Row } from '../common/rows/Row';
import { NoResults } from '../common/states/NoResults';
import { RetryRow } from '../common/states/RetryRow';
import { RowsSkeleton } from '../common/states/RowsSkeleton';
import type { Contacts } from './useContacts';

const ERROR_TITLES = {
  read_error: "Couldn't read them",
  lookup_error: "Couldn't check them",
};

/** The limited-access, loading, error and empty states of the contact list. */
export function ContactsStatus({
  permission,
  contacts,
}: {
  permission: Permission;
  contacts: Contacts;
}) {
  return (
    <>
      {permission.status === 'limited' && (
        <MenuGroup>
          <Row
            title="Limited access"
            subtitle="Only the contacts you chose"
            subtitleLineCount={2}
            controls={
              <Button
                label="Change"
                accessibilityLabel="Change contacts access"
                variant="raised"
                size="compact"
                onPress={permission.openSettings}
              />
            }
          />
        </MenuGroup>
      )}
      {contacts.status === 'loading' && <RowsSkeleton rowCount={5} />}
      {'errorCode' in contacts && (
        <RetryRow
          title={ERROR_TITLES[contacts.status]}
          errorCode={contacts.errorCode}
          onRetry={contacts.retry}
        />
      )}
      {contacts.status === 'ready' && contacts.entries.length === 0 && (
        <NoResults message="No contacts to show. Type an e-mail address above instead." />
      )}
    </>
  );
}
