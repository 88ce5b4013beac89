import type { RouteGroup } from '../http/route';

export const reportRoutes: RouteGroup = () => [];
