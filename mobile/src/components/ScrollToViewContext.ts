import { createContext } from 'react';
import type { View } from 'react-native';

/** Scrolls the enclosing `ScrollContent` to one of its descendants. Null outside one. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);
