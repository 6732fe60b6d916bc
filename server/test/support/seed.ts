const STEMS = [
  ['Ecologia', 'Em um ecossistema de água doce, qual grupo ocupa a base da cadeia alimentar?'],
  ['Genética', 'Qual molécula leva a informação do núcleo até os ribossomos da célula?'],
];

const OPTIONS = {
  Ecologia: ['Peixes carnívoros', 'Fitoplâncton', 'Aves aquáticas', 'Zooplâncton', 'Fungos'],
  Genética: ['Glicogênio', 'RNA mensageiro', 'Colesterol', 'Hemoglobina', 'Celulose'],
};

function question(number, board_id, year, correct_letter) {
  const [area, stem] = STEMS[number % 2];
  const [option_a, option_b, option_c, option_d, option_e] = OPTIONS[area];
  return {
    board_id,
    year,
    exam_name: 'Prova de exemplo',
    area,
    statement: `Questão ${number}. ${stem}`,
    option_a,
    option_b,
    option_c,
    option_d,
    option_e,
    correct_letter,
    keywords: area === 'Ecologia' ? 'produtores' : 'tradução',
  };
}

/**
 * Fills an empty database. Questions are numbered 1 to 45, which are also their ids, and all are
 * keyed B by default. Even ones are Ecologia and hold "ecossistema"; odd ones are Genética.
 *
 * | Board           | 2024     | 2023     |
 * | EXEMPLO-A, id 1 | 1 to 10  | 11 to 40 |
 * | EXEMPLO-B, id 2 |          | 41 to 45 |
 */
export async function seed(db, keyOf = () => 'B') {
  const boards = ['A', 'B'].map((letter) => ({
    acronym: `EXEMPLO-${letter}`,
    name: `Banca Exemplo ${letter}`,
  }));
  const questions = Array.from({ length: 45 }, (_, index) =>
    question(index + 1, index < 40 ? 1 : 2, index < 10 ? 2024 : 2023, keyOf(index + 1)),
  );
  const notices = [
    { board_id: 1, year: 2024, title: 'Edital de exemplo nº 1', subjects: 'Ecologia; Genética' },
    { board_id: 2, year: 2023, title: 'Edital de exemplo nº 2', subjects: 'Ecologia' },
  ];
  await db.insertInto('boards').values(boards).execute();
  await db.insertInto('questions').values(questions).execute();
  await db.insertInto('notices').values(notices).execute();
}
