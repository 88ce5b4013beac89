import type { RouteGroup } from '../http/route';

export const accountRoutes: RouteGroup = () => [];
