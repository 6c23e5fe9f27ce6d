import {createContext} from 'react';

/** What every block and verse of one typeset chapter has in common. */
export const ChapterContext = createContext(null);
