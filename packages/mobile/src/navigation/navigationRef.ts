// Navigation from outside a screen.

import { createNavigationContainerRef } from '@react-navigation/native';
import type { Routes } from './types';

export const navigationRef = createNavigationContainerRef<Routes>();
