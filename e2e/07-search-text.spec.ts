import { expect } from './support/fixtures';
import { CLOSING, field, FIRST, linesOf, SECOND, tapSentence, test, word } from './support/search';
import { byId, tap } from './support/steps';

test('the tapped sentence reaches the browser in two taps, and a word in three', async ({
  page,
  practise,
  searched,
}) => {
  await practise();
  await expect(byId(page, 'search-hint')).toBeVisible();
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));

  await tapSentence(page, SECOND);
  await expect(field(page)).toHaveValue(SECOND);
  await expect(byId(page, 'search-sheet')).toContainText('Only a passage fits');
  await expect(byId(page, 'search-note')).toHaveText('Opens google.com');
  await expect(field(page)).not.toBeFocused();
  await expect(word(page, 'bactéria')).toBeInViewport();
  expect(requests).toEqual([]);
  expect((await searched()).href).toBe(
    `https://www.google.com/search?q=${encodeURIComponent(SECOND)}`,
  );
  await expect(byId(page, 'search-hint')).toBeHidden();

  await tapSentence(page, SECOND);
  await word(page, 'Na+/K+').tap();
  expect((await searched()).searchParams.get('q')).toBe('Na+/K+');
});

test('a tap between lines or on a reference opens the search, and a drag does not', async ({
  page,
  practise,
}) => {
  await practise();
  const [first, second, third] = await linesOf(page, FIRST);
  await page.mouse.move(first.x + 5, first.y + 10);
  await page.mouse.down();
  await page.mouse.move(third.x + 90, third.y + 10, { steps: 3 });
  await page.mouse.up();
  await expect(byId(page, 'search-sheet')).toBeHidden();

  await page.mouse.click(first.x + 40, (first.bottom + second.top) / 2);
  await expect(field(page)).toHaveValue(FIRST);
  await tap(page, 'search-close');
  await byId(page, 'question-statement').getByText('Revista Inventada').tap();
  await expect(field(page)).toHaveValue(CLOSING);
});

test('rewrites and picked words change the field, and typing is kept', async ({
  page,
  practise,
}) => {
  await practise();
  await tapSentence(page, FIRST);
  await tap(page, 'search-question');
  await expect(field(page)).toHaveValue(/^acúmulo de pesticidas .* recebe o nome .*E\. coli/);
  await tap(page, 'search-exact');
  await expect(field(page)).toHaveValue(`"${FIRST.slice(0, -1)}"`);
  await tap(page, 'search-terms');
  await expect(field(page)).toHaveValue(/inseticida .*Na\+\/K\+ .*pesticidas/);
  await word(page, 'Na+/K+').tap();
  await expect(field(page)).not.toHaveValue(/Na\+/);
  await tap(page, 'search-reset');
  await expect(field(page)).toHaveValue(FIRST);

  const place = await word(page, 'algas,').boundingBox();
  for (const name of ['biguás', 'lagoa', 'algas,', 'lagoa']) await word(page, name).tap();
  await expect(field(page)).toHaveValue('algas biguás');
  await expect(word(page, 'algas,')).toBeChecked();
  expect(await word(page, 'algas,').boundingBox()).toEqual(place);

  await field(page).fill('o que são');
  await word(page, 'tainhas').tap();
  await expect(field(page)).toHaveValue('o que são tainhas');
});

test("an option's text searches with context, and chooses only through Choose", async ({
  page,
  practise,
}) => {
  await practise('items');
  await tap(page, 'option-B-text');
  await expect(field(page)).toHaveValue('I e III, apenas.');
  await expect(word(page, 'vacúolo')).toBeVisible();
  await expect(word(page, 'ribossomo')).toBeHidden();
  await tap(page, 'search-context');
  await expect(field(page)).toHaveValue(/^organelas lisossomo .*vacúolo/);
  await expect(byId(page, 'option-B-radio')).not.toBeChecked();

  await expect(byId(page, 'search-choose')).toHaveText('Choose B');
  await tap(page, 'search-choose');
  await expect(byId(page, 'option-B-radio')).toBeChecked();
  await tap(page, 'practice-confirm');
  await tap(page, 'option-A-text');
  await expect(field(page)).toHaveValue('II, apenas.');
  await expect(byId(page, 'search-choose')).toBeHidden();
});

test('the field says why it cannot search, and its text arrives exactly', async ({
  page,
  practise,
  searched,
}) => {
  await practise();
  await tap(page, 'option-A-text');
  await tap(page, 'search-clear');
  await expect(byId(page, 'search-submit')).toBeDisabled();
  await expect(byId(page, 'search-note')).toHaveText('Type or tap a word.');

  const text = `${'Na+/K+ & 5% #1 ação $& {query} "10⁶" '.padEnd(299, 'x')}🧬`;
  await field(page).fill(`${text}𝛼𝛼`);
  await expect(field(page)).toHaveValue(`${text}𝛼𝛼`);
  await expect(byId(page, 'search-submit')).toBeDisabled();
  await expect(byId(page, 'search-note')).toHaveText('Too long: remove 2.');

  await field(page).fill(text);
  await expect(byId(page, 'search-counter')).toHaveText('300 / 300');
  const address = await searched(() => field(page).press('Enter'));
  expect([...address.searchParams]).toEqual([['q', text]]);
});

test('a wide table is a grid that scrolls sideways, and its cells open the search', async ({
  page,
  practise,
}) => {
  await practise('table');
  const cell = (text) => byId(page, 'question-statement').getByText(text, { exact: true });
  await expect(byId(page, 'question-statement')).not.toContainText('|');
  expect((await cell('0,4').boundingBox()).x).toBe((await cell('Absorbância').boundingBox()).x);
  await expect(cell('Transmitância')).not.toBeInViewport();
  await cell('Transmitância').tap();
  await expect(field(page)).toHaveValue(/^Veja a tabela\. Amostra Temperatura .* 40 A amostra é$/);
});
