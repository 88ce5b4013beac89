import { isMappingComplete, type ImportJob } from '@clinic-crm/core/imports';
import { describeProblem } from '@clinic-crm/core/problems';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ActionButton,
  AppText,
  Banner,
  ProgressBar,
  ScreenFrame,
  ScreenScroll,
  SkeletonList,
} from '@/components/common';
import { useFileImport, type FileImport } from '@/hooks/imports/useImport';
import { useWords } from '@/i18n';
import type { PickedFile } from '@/services/imports/pickedFile';
import { space } from '@/theme';

import { ColumnMatcher } from './ColumnMatcher';
import { RowsPreview } from './RowsPreview';

/** The share of the bar that the upload fills; the rest waits for the server. */
const UPLOAD_SHARE = 0.8;

interface FileStepsProps {
  file: PickedFile;
  onCancel: () => void;
  onFinished: (job: ImportJob) => void;
}

/** Matching the columns, then the preview and its confirmation. */
export function FileSteps({ file, onCancel, onFinished }: FileStepsProps) {
  const { t } = useWords();
  const flow = useFileImport(file, onFinished);
  const [step, setStep] = useState<'columns' | 'rows'>('columns');
  const { preview, previewFailure } = flow;
  const toRows = () => {
    flow.applyMapping();
    setStep('rows');
  };
  const goBack = step === 'rows' ? () => setStep('columns') : onCancel;

  return (
    <ScreenFrame
      title={t('imports.title')}
      subtitle={file.name}
      onBack={flow.importing ? undefined : goBack}
      footer={
        <View style={styles.footer}>
          {previewFailure && preview && <PreviewFailure flow={flow} />}
          {preview && step === 'columns' && <ToPreview flow={flow} onPress={toRows} />}
          {preview && step === 'rows' && <Confirmation flow={flow} count={preview.createdCount} />}
          {!preview && previewFailure && (
            <ActionButton label={t('imports.chooseAnother')} onPress={onCancel} />
          )}
        </View>
      }
    >
      <ScreenScroll key={step}>
        {!preview && (previewFailure ? <PreviewFailure flow={flow} /> : <SkeletonList />)}
        {preview && step === 'columns' && <ColumnMatcher preview={preview} flow={flow} />}
        {preview && step === 'rows' && <RowsPreview preview={preview} flow={flow} />}
      </ScreenScroll>
    </ScreenFrame>
  );
}

function PreviewFailure({ flow }: { flow: FileImport }) {
  const { t } = useWords();
  return (
    <Banner
      tone="danger"
      message={flow.previewFailure ?? ''}
      action={flow.canRetry ? { label: t('common.retry'), onPress: flow.retryPreview } : undefined}
    />
  );
}

function ToPreview({ flow, onPress }: { flow: FileImport; onPress: () => void }) {
  const { t, language } = useWords();
  const isComplete = isMappingComplete(flow.mapping);
  return (
    <>
      {!isComplete && (
        <Banner
          tone="warning"
          message={describeProblem({ code: 'mapping_incomplete' }, language)}
        />
      )}
      <ActionButton
        label={t('imports.toPreview')}
        busy={flow.loading}
        disabled={!isComplete}
        onPress={onPress}
      />
    </>
  );
}

function Confirmation({ flow, count }: { flow: FileImport; count: number }) {
  const { t } = useWords();
  if (flow.importing) {
    const label = t(flow.sent < 1 ? 'imports.sending' : 'imports.saving');
    return (
      <>
        <AppText center>{label}</AppText>
        <ProgressBar label={label} value={flow.sent * UPLOAD_SHARE} />
      </>
    );
  }
  return (
    <>
      {flow.importFailure && <Banner tone="danger" message={flow.importFailure} />}
      <ActionButton
        label={t('imports.confirm', { count })}
        busy={flow.loading}
        disabled={!flow.isCurrent || count === 0}
        onPress={() => flow.confirm()}
      />
    </>
  );
}

const styles = StyleSheet.create({ footer: { gap: space.sm } });
