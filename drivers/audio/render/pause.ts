/** What a render yields to give the thread back. Its progress is counted in the blocks read. */
export const PAUSE = 0;
