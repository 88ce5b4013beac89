import type { RouteGroup } from '../http/route';

export const importRoutes: RouteGroup = () => [];
