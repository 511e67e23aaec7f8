import { createContext, type ReactNode } from 'react';

/** Notices that every scrolling screen shows, such as a failed write. */
export const ScreenNoticesContext = createContext<ReactNode>(null);
