export const search = {
  title: 'Search the web',
  submit: 'Search',
  hint: 'Tap text to search it. Tap a letter to choose.',
};
