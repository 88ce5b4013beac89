import { useStoreDispatch, useStoreSelector } from '@/hooks/store';
import type { BoardFilters } from '@/services/replica/boardQueries';
import { boardFiltered, boardFiltersCleared } from '@/store/slices/boardFiltersSlice';

export function useBoardFilters() {
  const dispatch = useStoreDispatch();
  const filters = useStoreSelector(state => state.boardFilters);
  return {
    filters,
    isFiltered: Object.values(filters).some(value => value !== null),
    filter: (change: Partial<BoardFilters>) => dispatch(boardFiltered(change)),
    clearFilters: () => dispatch(boardFiltersCleared()),
  };
}
