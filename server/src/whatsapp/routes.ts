import type { RouteGroup } from '../http/route';

export const whatsappRoutes: RouteGroup = () => [];
