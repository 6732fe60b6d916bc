const API_CALLS = /:\d+\/(attempts|favorites|summary)/;
const FAULTS = ['request dropped', 'reply dropped', '503', 'hang'];
const PAST_TIMEOUT_MS = 10_001;

/** Makes a share of the app's calls go wrong. A hung one reaches the server later, out of turn. */
export async function spoilNetwork(page, random, share) {
  const seen = Object.fromEntries(FAULTS.map((fault) => [fault, 0]));
  const hung = [];
  let spoiling = true;

  async function spoil(route) {
    if (!spoiling || random() >= share) return route.continue();
    const fault = FAULTS[Math.floor(random() * FAULTS.length)];
    seen[fault]++;
    if (fault === '503') return route.fulfill({ status: 503 });
    if (fault === 'hang') {
      hung.push(route.request());
      return page.clock.fastForward(PAST_TIMEOUT_MS);
    }
    if (fault === 'reply dropped') await route.fetch();
    return route.abort();
  }

  // A reload can take the page away in the middle of a fault, which is one more fault.
  await page.route(API_CALLS, (route) => spoil(route).catch(() => {}));

  return {
    seen,
    async deliverHungRequests() {
      for (const request of hung.splice(0)) await page.request.fetch(request);
    },
    mend: () => (spoiling = false),
  };
}
