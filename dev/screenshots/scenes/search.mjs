const openSearch = (page) => page.getByRole('tab', { name: 'Search' }).click();
const enterQuery = (page, query) => page.getByRole('searchbox').fill(query);

export const scenes = [
  {
    name: 'search',
    conditions: { signedOut: true },
    async run({ page, capture }) {
      await openSearch(page);
      await capture('nearby');
      await enterQuery(page, 'mar');
      await capture('results');
      await enterQuery(page, 'portugal');
      await page.getByRole('button', { name: /^A Brasileira/ }).hover();
      await page.mouse.wheel(0, 220);
      await capture('scrolled');
      await enterQuery(page, 'zeppelin hangar');
    },
  },
  {
    name: 'search-hard',
    collection: 'hard',
    conditions: { signedOut: true, location: 'denied' },
    async run({ page, capture }) {
      await openSearch(page);
      await capture('recent');
      await enterQuery(page, 'ring twice');
      await capture('value');
      await enterQuery(page, '静か');
      await capture('japanese');
      await enterQuery(page, 'قديم');
    },
  },
  {
    name: 'search-large',
    collection: 'large',
    conditions: { signedOut: true },
    async run({ page }) {
      await openSearch(page);
      await enterQuery(page, 'krahenfuss courtyard');
      await page.getByText(/results in \d themes/).waitFor();
    },
  },
  {
    name: 'search-empty',
    collection: 'empty',
    conditions: { signedOut: true },
    run: ({ page }) => openSearch(page),
  },
];
