export const labUrl = 'fluidlab://lab';
