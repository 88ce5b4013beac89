import { formatPhone } from '@clinic-crm/core/phones';

import {
  ActionButton,
  FailureMessage,
  RoundButton,
  ScreenFrame,
  ScreenScroll,
  SkeletonList,
} from '@/components/common';
import { DetailSheets } from '@/components/leads/DetailSheets';
import { LeadGone } from '@/components/leads/LeadGone';
import { LeadRecordView } from '@/components/leads/LeadRecordView';
import { StageMoveSheets } from '@/components/leads/StageMoveSheets';
import type { ScreenProps } from '@/constants/routes';
import { useLeadDetail, type LeadDetail } from '@/hooks/leads/useLeadDetail';
import { useWords } from '@/i18n';

export function LeadDetailScreen({ route, navigation }: ScreenProps<'LeadDetail'>) {
  const { leadId } = route.params;
  const { t } = useWords();
  const detail = useLeadDetail(leadId);
  const lead = detail.record?.lead;
  return (
    <ScreenFrame
      title={lead?.name ?? t('leads.lead')}
      subtitle={lead && (formatPhone(lead.phone) || t('leads.noPhone'))}
      onBack={() => navigation.goBack()}
      actions={
        lead && (
          <RoundButton
            icon="create-outline"
            label={t('leads.edit')}
            onPress={() => navigation.navigate('LeadForm', { leadId })}
          />
        )
      }
      footer={
        lead && (
          <ActionButton
            icon="add"
            label={t('leads.logInteraction')}
            onPress={() => detail.openSheet({ kind: 'log', lead })}
          />
        )
      }
    >
      <Content detail={detail} />
      <DetailSheets detail={detail} />
      <StageMoveSheets move={detail.move} />
    </ScreenFrame>
  );
}

function Content({ detail }: { detail: LeadDetail }) {
  const { record } = detail;
  if (record?.lead) return <LeadRecordView record={record} detail={detail} />;
  const whileUnread = detail.failed ? <FailureMessage onRetry={detail.retry} /> : <SkeletonList />;
  return (
    <ScreenScroll>
      {record ? <LeadGone mergedInto={record.removal?.into} /> : whileUnread}
    </ScreenScroll>
  );
}
