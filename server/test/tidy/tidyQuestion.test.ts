import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { tidyQuestion } from '../../src/tidy/tidyQuestion';

const tidy = (statement, ...texts) =>
  tidyQuestion({ statement, options: texts.map((text) => ({ letter: 'A', text })) }).statement;

const SCIENCE = [
  'A_B_ x aabb',
  'genótipos A_bb, aaB_ e A_B_C_',
  'HLA-B*27 e HLA-B*57',
  'p<0,05 e n>30',
  'Km<Vmax',
  'a<b e c>d',
  '> 30 °C',
  '2 * 3 * 4',
  '2*p*q',
  '10⁶',
  '2^n e 10^2,5',
  '___ e ___',
  '__________(I)__________',
  '(*) e (**)',
  '[H+](aq)',
  '# de indivíduos',
  "5'-AUG-3' e 5`-UAA-3`",
  'P&D',
  'https://exemplo.test/?a=1&copy=2',
  '|x| = 2',
  '1990. Ano da coleta',
  '-5',
];

describe('markup', () => {
  test.each(SCIENCE)('leaves %s alone, also beside real markup', (text) => {
    expect(tidy(text)).toBe(text);
    expect(tidy(`${text} em <i>Zea</i> **mays**`)).toBe(`${text} em Zea mays`);
  });

  test.each([
    ['CO<sub>2</sub> e Ca<SUP>2+</SUP>', 'CO₂ e Ca²⁺'],
    ['I<sup>A</sup>i, V<sub>max</sub>, K<sub>d</sub>', 'Iᴬi, Vₘₐₓ, K_d'],
    ['e<sup>0,5t</sup> a 25<sup>º</sup>C', 'e^(0,5t) a 25ºC'],
    ['10^⁻9, 10^-3, 10^{6} e cm^2.', '10⁻⁹, 10⁻³, 10⁶ e cm².'],
    ['<math xmlns="x">\n <msub>\n  <mtext>NH</mtext>\n  <mn>3</mn>\n </msub>\n</math>', 'NH₃'],
    [
      '<math><mfrac><mn>1</mn><mrow><mi>a</mi><mo>+</mo><mi>b</mi></mrow></mfrac></math>',
      '1/(a+b)',
    ],
    ['<p>Leia.</p><p class="q">Responda:<br>já</p>', 'Leia.\n\nResponda:\njá'],
    ['<ol type="I" start="2"><li>raiz<li>caule</ol>', 'II. raiz\nIII. caule'],
    ['<ol type="a"><li>raiz<li>caule</ol>', 'a. raiz\nb. caule'],
    ['<ol><li>raiz</li><li>caule</li></ol>', '1. raiz\n2. caule'],
    ['&aacute;gua&nbsp;&lt;&nbsp;5 &amp; sal', 'água < 5 & sal'],
    ['Veja<script>alert(1)</script><!-- nota --> <img src="a.png">', 'Veja [imagem]'],
    ['![ciclo](https://exemplo.test/a.png)', '[imagem: ciclo]'],
    ['_Zea mays_, *in vitro* e **2,4-D**', 'Zea mays, in vitro e 2,4-D'],
    ['[o texto](https://exemplo.test/) \\[…\\] 2n \\= 8', 'o texto […] 2n = 8'],
    ['## Os fungos\nsão heterótrofos', 'Os fungos\nsão heterótrofos'],
    ['Tecidos\n* xilema\n* floema', 'Tecidos\n• xilema\n• floema'],
    ['a\u0301gua\u00a0 doce,\tcouve\u2010flor e ca\u00adsa', 'água doce, couve-flor e casa'],
    ['<p>', '<p>'],
  ])('%j reads %j', (text, expected) => expect(tidy(text)).toBe(expected));
});

describe('line breaks', () => {
  test.each([
    ['A  folha \r\nperde água na\nMata Atlântica', 'A folha perde água na Mata Atlântica'],
    ['Leia:\no texto.\nResponda.', 'Leia:\no texto.\nResponda.'],
    ['Um.\n \n\nDois.', 'Um.\n\nDois.'],
    ['Julgue\nI. a raiz;\nII - o caule', 'Julgue\nI. a raiz;\nII - o caule'],
    ['Associe\n1. raiz\n2. caule\n( ) absorve', 'Associe\n1. raiz\n2. caule\n( ) absorve'],
    [
      '(i) raiz; (ii) caule;\n(iii) folha;\n(iv) flor',
      '(i) raiz; (ii) caule; (iii) folha; (iv) flor',
    ],
    ['no cromossomo\n21. Depois', 'no cromossomo 21. Depois'],
    ['cepas de E.\ncoli e de\nV. cholerae', 'cepas de E. coli e de V. cholerae'],
    ['Fim.\n(Autor, p.\n12.)\nMarque', 'Fim.\n(Autor, p. 12.)\nMarque'],
    ['Título curto\nO texto vem numa linha longa.', 'Título curto\nO texto vem numa linha longa.'],
    ['TEXTO PARA O ITEM 3\nMarés', 'TEXTO PARA O ITEM 3\nMarés'],
    [
      'Cai a folha\nSobe a seiva\nVem a flor\nDepois',
      'Cai a folha\nSobe a seiva\nVem a flor\nDepois',
    ],
    ['Na reação\n2 H2 + O2 → 2 H2O\nforma-se água', 'Na reação\n2 H2 + O2 → 2 H2O\nforma-se água'],
    ['libera CO  no escuro, e \n2\nnão na luz', 'libera CO₂ no escuro, e não na luz'],
    ['a toxina\n, que age', 'a toxina, que age'],
  ])('%j reads %j', (text, expected) => expect(tidy(text)).toBe(expected));
});

describe('words split across lines', () => {
  test.each([
    ['co-\nmum', 'comum'],
    ['prote-\nína', 'proteína'],
    ['RESPIRA-\nÇÃO', 'RESPIRAÇÃO'],
    ['mito-\nse, lacta-\nse e sínte-\nse', 'mitose, lactase e síntese'],
    ['verifica-\nse e dividem-\nse', 'verifica-se e dividem-se'],
    ['classificá-\nlo', 'classificá-lo'],
    ['células\u2010\ntronco', 'células-tronco'],
    ['cana-\nde-açúcar e cana-de-\naçúcar', 'cana-de-açúcar e cana-de-açúcar'],
    ['RNA-\npolimerase, β-\ncaroteno, covid-\n19', 'RNA-polimerase, β-caroteno, covid-19'],
    ['pré-\nnatal e pré-\nvio', 'pré-natal e prévio'],
    ['couve-\n-flor', 'couve-flor'],
    ['micro-\ne macrófagos', 'micro- e macrófagos'],
    ['aves -\ne répteis', 'aves - e répteis'],
  ])('%j reads %j', (text, expected) => expect(tidy(text)).toBe(expected));

  test('the hyphen stays if an option writes the word with one', () => {
    expect(tidy('o peixe-\nboi')).toBe('o peixeboi');
    expect(tidy('o peixe-\nboi', 'Peixe-boi')).toBe('o peixe-boi');
  });
});

describe('tables', () => {
  test.each([
    ['Markdown', 'Dados\n|  pH | Taxa |\n|---:|:--|\n| 7 | **8,0** |\nfim'],
    ['bare', 'Dados\npH | Taxa\n7 | 8,0\nfim'],
  ])('a %s table becomes rows', (_, text) => {
    expect(tidy(text)).toBe('Dados\n| pH | Taxa |\n| 7 | 8,0 |\nfim');
  });

  test('an HTML table keeps each cell whole', () => {
    const rows = '<tr><th>O<sub>2</sub></th><th>a|b</th></tr>\n<tr><td><p>1</p><td>x<br>y</tr>';
    expect(tidy(`<table><tbody>${rows}</tbody></table>`)).toBe('| O₂ | a∣b |\n| 1 | x y |');
  });

  test('dashes in a body row stay, and exported blanks go', () => {
    expect(tidy('|a|b|\n|--|--|\n|-|-|\n|nan|1|')).toBe('| a | b |\n| - | - |\n|  | 1 |');
  });
});

describe('any text', () => {
  const seeded = { seed: 6, numRuns: 300 };
  const words = fc.array(fc.constantFrom('célula', 'de', 'água', 'raiz,', 'CO₂', '30%', 'A_B_'), {
    minLength: 1,
    maxLength: 40,
  });

  test('reads the same however a sentence was wrapped', () => {
    const gaps = fc.infiniteStream(fc.constantFrom(' ', '  ', '\n', ' \n', '\r\n', '\u00a0'));
    fc.assert(
      fc.property(words, gaps, (sentence, gap) => {
        const wrapped = sentence.map((word) => word + gap.next().value).join('');
        expect(tidy(wrapped)).toBe(sentence.join(' '));
      }),
      seeded,
    );
  });

  test('keeps every letter and digit in order, and leaves no stray space', () => {
    const piece = fc.constantFrom(...'zé7Q*_|-#<>.:\\()[] \n\n', 'II. ', '<b>', '</b>', '-\n');
    const lettersOf = (text) => text.replace(/<\/?b>|[^\p{L}\d]/gu, '');
    fc.assert(
      fc.property(fc.array(piece, { maxLength: 60, size: 'max' }), (pieces) => {
        const text = `k${pieces.join('')}`;
        const result = tidy(text);
        expect(lettersOf(result)).toBe(lettersOf(text));
        expect(result).not.toMatch(/^\s|\s$| \n|\n |\n{3}/);
      }),
      seeded,
    );
  });

  test('never throws, and never empties an option', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        const { options } = tidyQuestion({ statement: text, options: [{ letter: 'C', text }] });
        expect(options[0].letter).toBe('C');
        expect(options[0].text === '').toBe(text.trim() === '');
      }),
      seeded,
    );
  });
});
