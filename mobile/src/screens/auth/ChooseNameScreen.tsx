import { useForm } from 'react-hook-form';
import { AuthIntro } from '../../components/auth/AuthIntro';
import { DisplayNameField } from '../../components/auth/DisplayNameField';
import { InviterField } from '../../components/auth/InviterField';
import {
  EMPTY_PROFILE_VALUES,
  PROFILE_FIELD_BY_ERROR_CODE,
} from '../../components/auth/profileForm';
import { SignOutHeader } from '../../components/auth/SignOutHeader';
import { SignUpContext } from '../../components/auth/useSignUpFlow';
import { Button } from '../../components/common/controls/Button';
import { FormError } from '../../components/common/forms/FormError';
import { FormScreen } from '../../components/common/forms/FormScreen';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { usePendingInvite } from '../../hooks/usePendingInvite';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { useCreateProfileMutation } from '../../state/account/accountRequests';
import { useAppSelector } from '../../state/hooks';
import { selectUserId } from '../../state/session/sessionSlice';

/** Resumes a sign-up that created the Auth account but not the profile. */
export function ChooseNameScreen() {
  const [createProfile] = useCreateProfileMutation();
  const userId = useAppSelector(selectUserId);
  const { draft } = useRequiredContext(SignUpContext);
  // A pending invite code identifies the inviter.
  const asksForInviter = usePendingInvite().code === null;
  const form = useForm({
    defaultValues: draft?.userId === userId ? draft.values : EMPTY_PROFILE_VALUES,
  });
  const { submit, isSubmitting, errorText } = useFormSubmit(
    form,
    values => createProfile(values).unwrap(),
    PROFILE_FIELD_BY_ERROR_CODE,
  );

  return (
    <FormScreen header={<SignOutHeader />}>
      <AuthIntro
        title="Almost there"
        message="Your sign-up was interrupted. Choose a name to finish it."
        mascotExpression="winking"
      />
      <DisplayNameField
        control={form.control}
        name="displayName"
        {...(asksForInviter
          ? { onNext: () => form.setFocus('inviterName') }
          : { enterKeyHint: 'go', onSubmitEditing: submit })}
      />
      {asksForInviter && (
        <InviterField control={form.control} name="inviterName" onSubmitEditing={submit} />
      )}
      <FormError text={errorText} />
      <Button label="Continue" isBusy={isSubmitting} onPress={submit} />
    </FormScreen>
  );
}
