import { ActionButton, Banner } from '@/components/common';

export function FailureBanner({ message }: { message: string | undefined }) {
  return message === undefined ? null : <Banner tone="danger" message={message} />;
}

interface SubmitButtonProps {
  label: string;
  form: { submit: () => void; busy: boolean; failure: string | undefined };
  variant?: 'primary' | 'secondary' | 'danger';
}

/** Sends a form, under the reason why its last try failed. */
export function SubmitButton({ label, form, variant }: SubmitButtonProps) {
  return (
    <>
      <FailureBanner message={form.failure} />
      <ActionButton label={label} variant={variant} busy={form.busy} onPress={form.submit} />
    </>
  );
}
