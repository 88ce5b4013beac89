import type { ReactNode } from 'react';

import { useWords } from '@/i18n';

import { ActionButton, ButtonRow } from './ActionButton';
import { Banner } from './Banner';
import { BottomSheet } from './BottomSheet';

interface ConfirmSheetProps {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  disabled?: boolean;
  dirty?: boolean;
  error?: string;
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  const {
    confirmLabel,
    cancelLabel,
    destructive,
    busy,
    disabled,
    error,
    onConfirm,
    children,
    ...sheet
  } = props;
  const { t } = useWords();
  const footer = (
    <>
      {error ? <Banner tone="danger" message={error} /> : null}
      <ButtonRow>
        <ActionButton
          variant="secondary"
          label={cancelLabel ?? t('common.cancel')}
          onPress={sheet.onClose}
        />
        <ActionButton
          variant={destructive ? 'danger' : 'primary'}
          label={confirmLabel}
          busy={busy}
          disabled={disabled}
          onPress={onConfirm}
        />
      </ButtonRow>
    </>
  );
  return (
    <BottomSheet {...sheet} footer={footer}>
      {children}
    </BottomSheet>
  );
}
