import type { search as english } from '../en/search';

export const search: typeof english = {
  title: 'Pesquisar na web',
  submit: 'Pesquisar',
  hint: 'Toque no texto para pesquisar e na letra para marcar.',
};
