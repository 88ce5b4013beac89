import {
  describeSegment,
  formatCount,
  formatPeriod,
  ignoresPeriod,
  isSegment,
  namesFor,
  type SummaryQuery,
} from '@clinic-crm/core/dashboard';
import { TERMS } from '@clinic-crm/core/labels';
import type { Language } from '@clinic-crm/core/model';
import type { ReportKind } from '@clinic-crm/core/reports';
import { formatMoment } from '@clinic-crm/core/time';

import type { ClinicDirectory } from '../../clinics/directory';

import type { Cover } from './report';
import { FILE_WORDS } from './words';

/** A request for a report, with every default settled. */
export interface ReportOrder extends SummaryQuery {
  report: ReportKind;
  language: Language;
  memberId: string;
  segment?: string;
  columns?: string[];
  outsiders?: boolean;
  /** Nothing comes before the period, so there is none to compare it with. */
  isFromStart: boolean;
}

/** Whether these are the leads behind a figure that counts as of now, whatever the period. */
export const isTimeless = (segment?: string): boolean =>
  segment !== undefined && isSegment(segment) && ignoresPeriod(segment);

/** `rowCount` is given for a list. */
export function coverOf(order: ReportOrder, directory: ClinicDirectory, rowCount?: number): Cover {
  const { language, segment, outsiders, timeZone } = order;
  const words = FILE_WORDS[language];
  const names = namesFor(directory, language);
  // The wait for a reply is the whole clinic's, whatever the filters.
  const { ownerId, source, examId, imported } = segment === 'waiting' ? {} : order.filters;
  const owner = ownerId && (outsiders ? words.oneMember : names.member(ownerId));
  const filters = [
    segment && describeSegment(segment, names, language),
    owner ?? words.wholeClinic,
    source && TERMS[language].source[source],
    examId && names.exam(examId),
    imported !== undefined && (imported ? words.importedOnly : words.importedLeftOut),
  ];

  return {
    title: words.title[order.report],
    language,
    clinicName: directory.clinic.name,
    period: isTimeless(segment) ? words.anyPeriod : formatPeriod(order.period, language),
    filters: filters.filter(Boolean).join(' · '),
    facts: [
      ...(rowCount === undefined
        ? []
        : [{ label: words.rows, value: formatCount(rowCount, language) }]),
      { label: words.exportedAt, value: formatMoment(order.now, timeZone, language) },
      ...(outsiders ? [] : [{ label: words.exportedBy, value: names.member(order.memberId) }]),
      { label: words.timeZone, value: timeZone },
    ],
  };
}
