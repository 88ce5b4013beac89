import type { InteractionType, Source } from '@clinic-crm/core/model';

import type { IconName } from '@/components/common';

export const SOURCE_ICONS: Record<Source, IconName> = {
  instagram: 'logo-instagram',
  google: 'logo-google',
  referral: 'people-outline',
  whatsapp: 'logo-whatsapp',
  other: 'ellipsis-horizontal-circle-outline',
};

export const INTERACTION_ICONS: Record<InteractionType, IconName> = {
  call: 'call-outline',
  whatsapp: 'logo-whatsapp',
  in_person: 'person-outline',
  email: 'mail-outline',
  note: 'document-text-outline',
  stage_change: 'swap-horizontal',
  inbound_message: 'chatbubble-ellipses-outline',
};
