import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootStackParamList } from '../types/navigation';

/** Navigates from outside a screen. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
