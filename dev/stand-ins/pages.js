import { pagesOf } from '../../server/office/html.js';

export const show = pagesOf('Sandbox', new URL('views/', import.meta.url));
