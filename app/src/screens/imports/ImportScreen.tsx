import { ActionButton, Banner, ScreenFrame, ScreenScroll } from '@/components/common';
import { FileSteps } from '@/components/imports/FileSteps';
import { ImportStart } from '@/components/imports/ImportStart';
import { ImportSummary } from '@/components/imports/ImportSummary';
import { useImport } from '@/hooks/imports/useImport';
import { useScreenNavigation } from '@/hooks/navigation';
import { useWords } from '@/i18n';

export function ImportScreen() {
  const { t } = useWords();
  const navigation = useScreenNavigation();
  const { isOnline, file, pick, pickFailure, earlier, job, show } = useImport();
  const startOver = () => show();

  if (file) return <FileSteps file={file} onCancel={startOver} onFinished={show} />;
  if (job) {
    return (
      <ScreenFrame
        title={t('imports.title')}
        onBack={startOver}
        footer={<ActionButton label={t('common.done')} onPress={() => navigation.goBack()} />}
      >
        <ImportSummary job={job} />
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame title={t('imports.title')} onBack={() => navigation.goBack()}>
      <ScreenScroll>
        {!isOnline && (
          <Banner tone="warning" icon="cloud-offline-outline" message={t('imports.offline')} />
        )}
        {pickFailure && <Banner tone="danger" message={pickFailure} />}
        <ImportStart onPick={() => pick()} earlier={earlier} onOpen={show} />
      </ScreenScroll>
    </ScreenFrame>
  );
}
