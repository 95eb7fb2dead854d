import { createContext } from 'react';
import type { View } from 'react-native';

/** Scrolls down to show `view`, and again when the keyboard opens, until the returned function is called. */
export type KeepViewVisible = (view: View) => () => void;

export const KeepVisibleContext = createContext<KeepViewVisible | null>(null);
