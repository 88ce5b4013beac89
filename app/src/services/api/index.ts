export { api } from './api';
export { ApiFailure, describeError } from './apiFailure';
export { queryClient } from './queryClient';
