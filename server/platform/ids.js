import { v7 } from 'uuid';

/** Ids sort in the order that they were made, so "newest first" is "highest id first". */
export const newId = () => v7();
