import type { Segment, Summary } from '@clinic-crm/core/dashboard';

export interface SectionProps {
  summary: Summary;
  /** Opens the leads behind a figure. */
  onOpen: (segment: Segment) => void;
}
