import type { filters as english } from '../en/filters';

export const filters: typeof english = {
  filter: {
    title: 'Filtrar questões',
    active: 'Filtro ativo',
    change: 'Mudar filtro',
    mode: 'Filtrar por',
    modes: {
      all: 'Todas as questões',
      board: 'Banca',
      year: 'Ano',
      boardYear: 'Banca + Ano',
      words: 'Palavras',
    },
    wordFilter: 'Filtro de palavras',
    choose: {
      board: 'Escolha uma banca',
      year: 'Escolha um ano',
      boardYear: 'Escolha uma banca e um ano',
      words: 'Escolha um filtro de palavras',
    },
    counting: 'Contando…',
    matches_one: '{{count, number}} questão encontrada',
    matches_other: '{{count, number}} questões encontradas',
    noMatch: 'Nenhuma questão encontrada',
    apply: 'Aplicar',
  },
  wordFilters: {
    empty: 'Nenhum filtro de palavras ainda',
    hint: 'Tire os termos do conteúdo programático do seu edital, disponível no site da banca.',
    add: 'Novo filtro de palavras',
    editTitle: 'Editar filtro',
    edit: 'Editar {{name}}',
    delete: 'Excluir {{name}}',
    deleteTitle: 'Excluir “{{name}}”?',
    deleteBody: 'Suas respostas e tentativas continuam como estão.',
    name: 'Nome',
    terms: 'Termos',
    termsPlaceholder: 'ecossistema, bioma',
    termsHint:
      'Separe os termos com vírgulas ou cole uma linha do edital. Um termo de até {{short}} caracteres só vale no início de uma palavra.',
    addTerms: 'Adicionar estes termos',
    removeTerm: 'Remover {{term}}',
    fixTerm: 'Termo a corrigir',
    fixMarked: 'Corrija ou remova os termos marcados.',
    saved: 'Filtro salvo',
  },
};
