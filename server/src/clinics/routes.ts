import type { RouteGroup } from '../http/route';

export const clinicRoutes: RouteGroup = () => [];
