import { LINK_PAGES, type SingleUseLink } from '@clinic-crm/core/accounts';
import { refuseField } from '@clinic-crm/core/problems';

import { objectShape, TEXT } from '../http/shapes';

export const linkShape = objectShape<SingleUseLink>({ code: TEXT, url: TEXT, expiresAt: TEXT });

export const pageUrl = (publicUrl: string, page: keyof typeof LINK_PAGES): string =>
  `${publicUrl}/app/${LINK_PAGES[page]}`;

export const linkTo = (
  publicUrl: string,
  page: keyof typeof LINK_PAGES,
  { code, expiresAt }: Omit<SingleUseLink, 'url'>
): SingleUseLink => ({ code, expiresAt, url: `${pageUrl(publicUrl, page)}?code=${code}` });

export const deadLink = () => refuseField('code', 'link_invalid');

export const isLocalAddress = (address: string): boolean =>
  /^(localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1?\])$/.test(new URL(address).hostname);
