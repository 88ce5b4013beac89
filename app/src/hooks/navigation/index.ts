import { useNavigation } from '@react-navigation/native';

import type { ScreenNavigation } from '@/constants/routes';

export const useScreenNavigation = () => useNavigation<ScreenNavigation>();
